import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { Caption } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { COUNTED_STATUSES, type CountedStatus, type StatusCounts } from '@/domain/batch/batchRow';

import { STATUS_STYLES } from './statusStyles';

interface PreviewHeaderProps {
  counts: StatusCounts;
  filter: CountedStatus | null;
  onChangeFilter: (filter: CountedStatus | null) => void;
}

export function PreviewHeader({
  counts,
  filter,
  onChangeFilter,
}: PreviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();

  function renderFilter(status: CountedStatus): ReactElement {
    const { tint } = STATUS_STYLES[status];
    const isActive = status === filter;
    return (
      <Touchable
        key={status}
        role="checkbox"
        aria-checked={isActive}
        onPress={() => onChangeFilter(isActive ? null : status)}
        style={tw`min-h-11 justify-center`}
      >
        <View
          style={tw`rounded-full border-2 ${isActive ? `border-${tint}Label` : 'border-transparent'}`}
        >
          <Badge tint={tint} label={t(`batch.statusCounts.${status}`, { count: counts[status] })} />
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <SectionHeader title={t('batch.preview')}>
        <View style={tw`shrink flex-row flex-wrap gap-0.5`}>
          {COUNTED_STATUSES.filter((status) => counts[status] > 0).map(renderFilter)}
        </View>
      </SectionHeader>
      <View
        style={tw`flex-row gap-2 rounded-t-2xl border border-b-0 border-border bg-surface py-2 pl-11 pr-10`}
      >
        <Caption style={tw`flex-1`}>{t('batch.childSees')}</Caption>
        <Caption style={tw`flex-1`}>{t('batch.childWrites')}</Caption>
      </View>
    </View>
  );
}

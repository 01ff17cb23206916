import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { ColorBadge } from '@/components/colors/ColorBadges';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Surface';
import { useTheme } from '@/contexts/ThemeContext';
import type { SessionItem } from '@/domain/round/session';

function SessionItemRow({ item }: { item: SessionItem }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { cueSnapshot: cue, answerSnapshot: answer, fromColor, toColor } = item;
  const colorChange = t('history.colorChange', {
    from: t(`colors.${fromColor}`),
    to: toColor ? t(`colors.${toColor}`) : t('history.notRated'),
  });

  return (
    <View
      accessible
      role="group"
      aria-label={`${answer}, ${cue}, ${colorChange}`}
      style={tw`flex-row flex-wrap items-center justify-between gap-x-2 py-1.5`}
    >
      <View style={tw`max-w-full`}>
        <CardText cue={cue} answer={answer} numberOfLines={3} />
      </View>
      <View style={tw`shrink flex-row flex-wrap items-center gap-1.5 py-1`}>
        <ColorBadge color={fromColor} />
        <Icon name="arrow-forward" size={14} color="secondaryText" />
        {toColor ? <ColorBadge color={toColor} /> : <Badge label={t('history.notRated')} />}
      </View>
    </View>
  );
}

export function SessionItemList({ items }: { items: SessionItem[] }): ReactElement {
  return (
    <RowGroup>
      {items.map((item) => (
        <SessionItemRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

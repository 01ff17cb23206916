import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadges } from '@/components/colors/ColorBadges';
import { ColorBar } from '@/components/colors/ColorBar';
import { IconButton } from '@/components/ui/IconButton';
import { SURFACE_CLASSES } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, getTotalCount } from '@/domain/card/color';
import type { ListSummary } from '@/domain/list/list';

interface ListRowProps {
  list: ListSummary;
  onOpen: (list: ListSummary) => void;
  onOpenMenu: (list: ListSummary) => void;
}

export const ListRow = memo(function ListRow({
  list,
  onOpen,
  onOpenMenu,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatColorCounts } = useFormatters();
  return (
    <View style={tw`pb-3`}>
      <Touchable
        aria-label={`${list.name}, ${formatColorCounts(list)}`}
        onPress={() => onOpen(list)}
        onLongPress={() => onOpenMenu(list)}
        style={tw`${SURFACE_CLASSES} gap-3 p-4`}
      >
        <Typography variant="subheading" numberOfLines={2} style={tw`mr-9`}>
          {list.name}
        </Typography>
        <ColorBar
          segments={CARD_COLORS.map((color) => ({ color: `${color}Solid`, weight: list[color] }))}
        />
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <Caption>{t('counts.cards', { count: getTotalCount(list) })}</Caption>
          <CountBadges counts={list} />
        </View>
      </Touchable>
      <View style={tw`absolute right-1.5 top-1.5`}>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('common.options', { name: list.name })}
          onPress={() => onOpenMenu(list)}
        />
      </View>
    </View>
  );
});

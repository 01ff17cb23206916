import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor, type ColorCounts } from '@/domain/card/color';

interface ColorBadgeProps {
  color: CardColor;
  /** Defaults to the color's name. */
  label?: string;
}

export function ColorBadge({ color, label }: ColorBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge tint={color} icon={COLOR_ICONS[color]} label={label ?? t(`colors.${color}`)} />;
}

interface CountBadgesProps {
  counts: ColorCounts;
  colors?: readonly CardColor[];
  children?: ReactNode;
}

/** Shows icons and numbers only. The enclosing control names the colors in its label. */
export function CountBadges({
  counts,
  colors = CARD_COLORS,
  children,
}: CountBadgesProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink flex-row flex-wrap gap-1.5`}>
      {colors.map((color) => (
        <Badge key={color} tint={color} icon={COLOR_ICONS[color]} label={String(counts[color])} />
      ))}
      {children}
    </View>
  );
}

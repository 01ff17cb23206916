import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountTile } from '@/components/ui/CountTile';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type ColorCounts } from '@/domain/card/color';

export function ColorTiles({ counts }: { counts: ColorCounts }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      {CARD_COLORS.map((color) => (
        <CountTile
          key={color}
          tint={color}
          icon={COLOR_ICONS[color]}
          label={t(`colors.${color}`)}
          count={counts[color]}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { SEGMENT_CLASSES, SEGMENT_TRACK_CLASSES } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor, type ColorCounts } from '@/domain/card/color';

interface ColorTabsProps {
  counts: ColorCounts;
  value: CardColor;
  onChange: (color: CardColor) => void;
}

export function ColorTabs({ counts, value, onChange }: ColorTabsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View role="tablist" style={tw`${SEGMENT_TRACK_CLASSES}`}>
      {CARD_COLORS.map((color) => (
        <Touchable
          key={color}
          role="tab"
          aria-selected={color === value}
          onPress={() => onChange(color)}
          style={[tw`${SEGMENT_CLASSES}`, color === value && [tw`bg-${color}Solid`, SHADOWS.small]]}
        >
          <IconLabel
            variant="control"
            icon={COLOR_ICONS[color]}
            label={`${t(`colors.${color}`)} ${counts[color]}`}
            color={color === value ? `${color}OnSolid` : `${color}Label`}
          />
        </Touchable>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor, type ColorCounts } from '@/domain/card/color';

import { ColorBox } from './ColorBox';

interface ColorBoxesProps {
  counts: ColorCounts;
  onOpen: (color: CardColor) => void;
}

export function ColorBoxes({ counts, onOpen }: ColorBoxesProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-3`}>
      {CARD_COLORS.map((color) => (
        <Touchable
          key={color}
          aria-label={`${t(`colors.${color}`)} ${counts[color]}`}
          onPress={() => onOpen(color)}
          style={tw`flex-1`}
        >
          <ColorBox color={color} count={counts[color]} />
        </Touchable>
      ))}
    </View>
  );
}

export function EmptyBoxes(): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`w-full flex-row gap-2.5 px-4 pb-2`}>
      {CARD_COLORS.map((color) => (
        <View key={color} style={tw`flex-1`}>
          <ColorBox color={color} count={0} />
        </View>
      ))}
    </View>
  );
}

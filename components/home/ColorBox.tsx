import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel, NARROW_FONT_SCALE } from '@/components/ui/IconLabel';
import { Caption, Typography } from '@/components/ui/Typography';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardColor } from '@/domain/card/color';

/** Back to front. A card is drawn when the box holds at least `minCount`. */
const DRAWN_CARDS = [
  { minCount: 20, top: 3, rotate: '-8deg' },
  { minCount: 6, top: 6, rotate: '6deg' },
  { minCount: 1, top: 14, rotate: '-2deg' },
];

const SIZES = {
  phone: { fontSize: 34, lineHeight: 44, labelVariant: 'label' },
  tablet: { fontSize: 46, lineHeight: 68, labelVariant: 'subheading' },
} as const;

interface ColorBoxProps {
  color: CardColor;
  count: number;
}

export function ColorBox({ color, count }: ColorBoxProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const size = useWindowLayout().isTablet ? SIZES.tablet : SIZES.phone;
  return (
    <View style={tw`pt-[42px]`}>
      <View style={tw`absolute inset-x-1 top-7 h-10 rounded-xl bg-${color}Solid`}>
        <View style={tw`flex-1 rounded-xl bg-shadow/30`} />
      </View>
      {DRAWN_CARDS.filter(({ minCount }) => count >= minCount).map(({ top, rotate }) => (
        <View
          key={top}
          style={[
            tw`absolute left-[14%] right-[14%] h-14 rounded-lg border border-shadow/15 bg-paper p-2.5`,
            { top, transform: [{ rotate }] },
          ]}
        >
          <View style={tw`h-1 w-3/5 rounded-full bg-${color}Solid/35`} />
        </View>
      ))}
      <View
        style={[
          tw`items-center rounded-b-[20px] rounded-t-xl px-1 pb-4 pt-2 bg-${color}Solid`,
          SHADOWS.bottomEdge,
        ]}
      >
        <Typography
          variant="display"
          color={`${color}OnSolid`}
          numberOfLines={1}
          allowFontScaling={false}
          style={{
            fontSize: size.fontSize * (count < 1000 ? 1 : 0.75),
            lineHeight: size.lineHeight,
          }}
        >
          {count}
        </Typography>
        <IconLabel
          variant={size.labelVariant}
          icon={COLOR_ICONS[color]}
          label={t(`colors.${color}`)}
          color={`${color}OnSolid`}
        />
      </View>
      <Caption isCentered maxFontSizeMultiplier={NARROW_FONT_SCALE} style={tw`mt-1.5`}>
        {t(`colorMeanings.${color}`)}
      </Caption>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor } from '@/domain/card/color';

const STAGGER_MS = 50;

export function RatingButtons({ onRate }: { onRate: (color: CardColor) => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 flex-row gap-2.5`}>
      {CARD_COLORS.map((color, index) => {
        const textProps = {
          color: `${color}OnSolid`,
          isCentered: true,
          maxFontSizeMultiplier: 1.3,
        } as const;
        return (
          <FadeIn key={color} offsetY={20} delayMs={index * STAGGER_MS} style={tw`flex-1 flex-row`}>
            <Touchable
              aria-label={`${t(`colors.${color}`)}, ${t(`colorMeanings.${color}`)}`}
              onPress={() => onRate(color)}
              style={[
                tw`flex-1 items-center justify-center rounded-[20px] px-1 py-3 bg-${color}Solid`,
                SHADOWS.bottomEdge,
              ]}
            >
              <Icon name={COLOR_ICONS[color]} size={26} color={textProps.color} />
              <Typography variant="heading" {...textProps}>
                {t(`colors.${color}`)}
              </Typography>
              <Caption {...textProps}>{t(`colorMeanings.${color}`)}</Caption>
            </Touchable>
          </FadeIn>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Caption, Typography } from '@/components/ui/Typography';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardColor } from '@/domain/card/color';

interface ColorHeadingProps {
  color: CardColor;
  count?: number;
}

export function ColorHeading({ color, count }: ColorHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const labelColor = `${color}Label` as const;
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`size-10 items-center justify-center rounded-xl bg-${color}Solid`}>
        <Icon name={COLOR_ICONS[color]} color={`${color}OnSolid`} />
      </View>
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}>
        <View>
          <Typography role="heading" variant="subheading" color={labelColor}>
            {t(`colors.${color}`)}
          </Typography>
          <Caption color={labelColor}>{t(`colorMeanings.${color}`)}</Caption>
        </View>
        {count !== undefined && (
          <Typography variant="title" color={labelColor}>
            {count}
          </Typography>
        )}
      </View>
    </View>
  );
}

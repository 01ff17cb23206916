import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const ICON_SIZES = { label: 13, control: 15, subheading: 18 };

/** The largest text scale at which a word fits a third of a phone's width. */
export const NARROW_FONT_SCALE = 1.4;

interface IconLabelProps {
  icon?: IconName;
  label: string;
  color: ColorToken;
  variant?: keyof typeof ICON_SIZES;
}

/** The centered icon and short label of a tile or tab that shares its row with two others. */
export function IconLabel({ icon, label, color, variant = 'label' }: IconLabelProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`max-w-full flex-row flex-wrap items-center justify-center gap-x-1`}>
      {icon && <Icon name={icon} size={ICON_SIZES[variant]} color={color} />}
      <Typography
        variant={variant}
        color={color}
        isCentered
        maxFontSizeMultiplier={NARROW_FONT_SCALE}
        style={tw`shrink`}
      >
        {label}
      </Typography>
    </View>
  );
}

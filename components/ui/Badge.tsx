import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tint, TINTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
}

export function Badge({ label, tint = 'neutral', icon }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={tw`flex-row items-center gap-1 rounded-full px-2.5 py-1 bg-${background}`}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Typography variant="label" color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

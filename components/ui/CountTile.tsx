import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tint, TINTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { type IconName } from './Icon';
import { IconLabel } from './IconLabel';
import { Typography } from './Typography';

interface CountTileProps {
  count: number;
  label: string;
  tint: Tint;
  icon?: IconName;
}

export function CountTile({ count, label, tint, icon }: CountTileProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TINTS[tint];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${count}`}
      style={tw`flex-1 items-center rounded-2xl px-1 py-2 bg-${background}`}
    >
      <Typography variant="title" color={foreground}>
        {count}
      </Typography>
      <IconLabel icon={icon} label={label} color={foreground} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tint, TINTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

const SHAPES = {
  square: { container: 'size-10 rounded-xl', iconSize: 20 },
  circle: { container: 'size-16 rounded-full', iconSize: 30 },
};

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  shape?: keyof typeof SHAPES;
}

export function IconTile({
  icon,
  tint = 'neutral',
  shape = 'square',
}: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TINTS[tint];
  const { container, iconSize } = SHAPES[shape];
  return (
    <View style={tw`items-center justify-center ${container} bg-${background}`}>
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}

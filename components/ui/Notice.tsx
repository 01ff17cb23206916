import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tint, TINTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Caption } from './Typography';

interface NoticeProps {
  icon: IconName;
  message: string;
  tint?: Tint;
  action?: ButtonProps;
}

export function Notice({ icon, message, tint = 'neutral', action }: NoticeProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TINTS[tint];
  return (
    <View style={tw`flex-row gap-2.5 rounded-2xl px-4 py-3 bg-${background}`}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={tw`flex-1`}>
        <Caption color={foreground}>{message}</Caption>
        {action && (
          <Button variant="link" color="greenLabel" {...action} style={tw`-mb-3 self-start`} />
        )}
      </View>
    </View>
  );
}

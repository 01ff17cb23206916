import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastKind } from '@/contexts/ToastContext';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Typography } from './Typography';

const KINDS = {
  success: { icon: 'checkmark-circle', background: 'text', foreground: 'background' },
  error: { icon: 'alert-circle', background: 'redSolid', foreground: 'redOnSolid' },
} as const;

export interface ToastProps {
  message: string;
  kind: ToastKind;
}

/** Appears at the top, where the keyboard cannot cover it, and lets taps through. */
export function Toast({ message, kind }: ToastProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, background, foreground } = KINDS[kind];
  return (
    <FadeIn
      offsetY={-16}
      style={[tw`absolute inset-x-5 items-center`, { top: insets.top + 10, pointerEvents: 'none' }]}
    >
      <View
        style={[
          tw`min-h-12 max-w-full flex-row items-center gap-2 rounded-2xl px-4 py-3 bg-${background}`,
          SHADOWS.large,
        ]}
      >
        <Icon name={icon} color={foreground} />
        <Typography
          role="alert"
          variant="control"
          color={foreground}
          numberOfLines={4}
          style={tw`shrink`}
        >
          {message}
        </Typography>
      </View>
    </FadeIn>
  );
}

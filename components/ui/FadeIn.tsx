import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimationProgress } from './useAnimationProgress';

interface FadeInProps extends ViewProps {
  /** The vertical distance from which the view slides in. */
  offsetY?: number;
  delayMs?: number;
}

export function FadeIn({ offsetY = 0, delayMs, style, ...viewProps }: FadeInProps): ReactElement {
  const progress = useAnimationProgress({ durationMs: 180, delayMs });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}

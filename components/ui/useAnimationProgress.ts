import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

interface AnimationOptions {
  durationMs: number;
  delayMs?: number;
  isStarted?: boolean;
}

/** Runs from 0 to 1 once. Under the system's Reduce Motion setting, Reanimated skips to 1. */
export function useAnimationProgress({
  durationMs,
  delayMs = 0,
  isStarted = true,
}: AnimationOptions): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isStarted) progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [progress, durationMs, delayMs, isStarted]);

  return progress;
}

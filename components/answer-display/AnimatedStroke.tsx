import { type ReactElement, useId } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { useAnimationProgress } from '@/components/ui/useAnimationProgress';
import { useTimeout } from '@/components/ui/useTimeout';
import { useTheme } from '@/contexts/ThemeContext';
import { getMedianLength, getMedianPath } from '@/domain/strokes/strokeGeometry';
import type { Point } from '@/domain/strokes/strokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wider than any stroke, so that the line fills the outline that clips it. */
const LINE_WIDTH = 200;
const BASE_DURATION_MS = 280;
const DURATION_PER_UNIT_MS = 0.55;
const PAUSE_MS = 140;

interface AnimatedStrokeProps {
  outline: string;
  median: Point[];
  onFinish: () => void;
}

/** Draws one stroke as a dash that moves along its median, clipped by its outline. */
export function AnimatedStroke({ outline, median, onFinish }: AnimatedStrokeProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const length = getMedianLength(median);
  const durationMs = BASE_DURATION_MS + length * DURATION_PER_UNIT_MS;
  const progress = useAnimationProgress({ durationMs, delayMs: PAUSE_MS });
  useTimeout(onFinish, durationMs + 2 * PAUSE_MS);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // A round cap is visible even on a dash of zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <AnimatedPath
        d={getMedianPath(median)}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={colors.redSolid}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, 2 * length]}
        animatedProps={animatedProps}
      />
    </>
  );
}

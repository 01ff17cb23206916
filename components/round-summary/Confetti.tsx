import { memo, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { useAnimationProgress } from '@/components/ui/useAnimationProgress';
import { useTimeout } from '@/components/ui/useTimeout';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor } from '@/domain/card/color';

const PIECES_PER_COLOR = 10;
const FALL_DURATION_MS = 2800;

interface PieceProps {
  color: CardColor;
  progress: SharedValue<number>;
}

function Piece({ color, progress }: PieceProps): ReactElement {
  const { tw } = useTheme();
  const { getRandomNumber } = useAdapters();
  const { width, height } = useWindowDimensions();
  const [{ left, top, drift, distance, rotation }] = useState(() => ({
    left: getRandomNumber() * width,
    top: -20 - getRandomNumber() * 120,
    drift: (getRandomNumber() - 0.5) * 120,
    distance: (0.4 + getRandomNumber() * 0.5) * height,
    rotation: (getRandomNumber() - 0.5) * 1440,
  }));

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: progress.get() * drift },
      { translateY: progress.get() * distance },
      { rotate: `${progress.get() * rotation}deg` },
    ],
  }));

  return (
    <Animated.View
      style={[tw`absolute h-3.5 w-2 rounded-sm bg-${color}Solid`, { left, top }, animatedStyle]}
    />
  );
}

export const Confetti = memo(function Confetti(): ReactElement | null {
  const { tw } = useTheme();
  const [isFinished, setIsFinished] = useState(useReducedMotion());
  const progress = useAnimationProgress({ durationMs: FALL_DURATION_MS });
  useTimeout(() => setIsFinished(true), FALL_DURATION_MS);
  if (isFinished) return null;

  return (
    <View style={[tw`absolute inset-0 overflow-hidden`, { pointerEvents: 'none' }]}>
      {CARD_COLORS.flatMap((color) =>
        Array.from({ length: PIECES_PER_COLOR }, (_, index) => (
          <Piece key={color + index} color={color} progress={progress} />
        )),
      )}
    </View>
  );
});

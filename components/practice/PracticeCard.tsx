import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimationProgress } from '@/components/ui/useAnimationProgress';
import { useTimeout } from '@/components/ui/useTimeout';
import type { CardContent } from '@/domain/card/card';
import type { CardColor } from '@/domain/card/color';
import type { Size } from '@/domain/text/fitFontSize';
import { useSpeech } from '@/hooks/useSpeech';
import { useStrokes } from '@/hooks/useStrokes';

import { AnswerFace, CueFace } from './CardFaces';

const FLIP_DURATION_MS = 250;
const EXIT_DURATION_MS = 280;
const PERSPECTIVE = 1600;
/** The horizontal position of each rating button, in card widths from the center. */
const BUTTON_OFFSETS = { red: -1 / 3, yellow: 0, green: 1 / 3 };

interface PracticeCardProps {
  card: CardContent;
  size: Size;
  isRevealed: boolean;
  /** Once set, the card exits toward that rating's button. */
  rating: CardColor | undefined;
  onExited: () => void;
}

export function PracticeCard({
  card,
  size,
  isRevealed,
  rating,
  onExited,
}: PracticeCardProps): ReactElement {
  // Both load during step 1, so that the answer is complete in its first frame.
  const strokes = useStrokes(card.type === 'zh' ? card.answer : '');
  const speakText = useSpeech();
  const isExiting = rating !== undefined;
  const flipProgress = useAnimationProgress({
    durationMs: FLIP_DURATION_MS,
    isStarted: isRevealed,
  });
  const exitProgress = useAnimationProgress({ durationMs: EXIT_DURATION_MS, isStarted: isExiting });
  const exitX = isExiting ? BUTTON_OFFSETS[rating] * size.width : 0;
  const exitY = size.height * 0.7;
  useTimeout(onExited, isExiting ? EXIT_DURATION_MS : null);

  const exitStyle = useAnimatedStyle(() => ({
    opacity: 1 - exitProgress.get() ** 3,
    transform: [
      { translateX: exitProgress.get() * exitX },
      { translateY: exitProgress.get() * exitY },
      { scale: 1 - exitProgress.get() * 0.85 },
    ],
  }));
  const cueStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${flipProgress.get() * 180}deg` }],
  }));
  const answerStyle = useAnimatedStyle(() => ({
    opacity: flipProgress.get() < 0.5 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${(flipProgress.get() - 1) * 180}deg` }],
  }));

  return (
    <Animated.View
      aria-hidden={isExiting}
      style={[StyleSheet.absoluteFill, exitStyle, { pointerEvents: isExiting ? 'none' : 'auto' }]}
    >
      <Animated.View aria-hidden={isRevealed} style={[StyleSheet.absoluteFill, cueStyle]}>
        <CueFace card={card} cardSize={size} />
      </Animated.View>
      {isRevealed && (
        <Animated.View style={[StyleSheet.absoluteFill, answerStyle]}>
          <AnswerFace card={card} cardSize={size} strokes={strokes} speakText={speakText} />
        </Animated.View>
      )}
    </Animated.View>
  );
}

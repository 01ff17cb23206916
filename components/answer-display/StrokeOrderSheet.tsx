import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/contexts/ThemeContext';
import type { CharacterStrokes } from '@/domain/strokes/strokes';

import { AnimatedStroke } from './AnimatedStroke';
import { StrokeStep, StrokeSteps } from './StrokeSteps';

const MAX_GRID_SIZE = 280;

interface StrokeOrderSheetProps {
  characterStrokes: CharacterStrokes;
  onClose: () => void;
}

export function StrokeOrderSheet({
  characterStrokes,
  onClose,
}: StrokeOrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const [strokeIndex, setStrokeIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const { strokes, medians } = characterStrokes;
  // After the animation, `strokeIndex` is past the last stroke and the character is complete.
  const position = Math.min(strokeIndex + 1, strokes.length);
  const outline = strokes[strokeIndex];
  const median = medians[strokeIndex];

  function pauseAtStroke(index: number): void {
    setStrokeIndex(index);
    setIsPlaying(false);
  }

  function replayStrokes(): void {
    setStrokeIndex(0);
    setIsPlaying(true);
  }

  return (
    <Sheet
      title={t('strokes.title')}
      subtitle={t('strokes.position', { position, total: strokes.length })}
      onClose={onClose}
    >
      <View style={tw`items-center gap-5 pb-4`}>
        <StrokeStep
          outlines={strokes}
          strokeIndex={strokeIndex}
          size={Math.min(MAX_GRID_SIZE, height * 0.3)}
        >
          {isPlaying && outline && median ? (
            <AnimatedStroke
              key={strokeIndex}
              outline={outline}
              median={median}
              onFinish={() => setStrokeIndex(strokeIndex + 1)}
            />
          ) : null}
        </StrokeStep>
        <StrokeSteps outlines={strokes} onSelect={pauseAtStroke} />
      </View>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('strokes.replay')}
        onPress={replayStrokes}
      />
    </Sheet>
  );
}

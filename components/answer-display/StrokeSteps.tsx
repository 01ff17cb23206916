import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_SHEET_WIDTH } from '@/components/ui/SheetFrame';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_PADDING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';

import { CharacterGrid, StrokeOutlines } from './CharacterGrid';

const STEP_SIZE = 49;
const STEP_MARGIN = 2;
const STEP_WIDTH = STEP_SIZE + 2 * STEP_MARGIN;

interface StrokeStepProps {
  outlines: string[];
  strokeIndex: number;
  size: number;
  /** Replaces the static drawing of the current stroke. */
  children?: ReactNode;
}

/** A character with its earlier strokes in the text color, the current one red, the rest faint. */
export const StrokeStep = memo(function StrokeStep({
  outlines,
  strokeIndex,
  size,
  children,
}: StrokeStepProps): ReactElement {
  return (
    <CharacterGrid size={size}>
      <StrokeOutlines outlines={outlines.slice(strokeIndex)} color="border" />
      <StrokeOutlines outlines={outlines.slice(0, strokeIndex)} color="text" />
      {children ?? (
        <StrokeOutlines outlines={outlines.slice(strokeIndex, strokeIndex + 1)} color="redSolid" />
      )}
    </CharacterGrid>
  );
});

interface StrokeStepsProps {
  outlines: string[];
  onSelect: (strokeIndex: number) => void;
}

export function StrokeSteps({ outlines, onSelect }: StrokeStepsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const availableWidth =
    Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - 2 * SCREEN_PADDING;
  const columnCount = Math.min(outlines.length, Math.floor(availableWidth / STEP_WIDTH));

  return (
    <View style={[tw`flex-row flex-wrap`, { width: columnCount * STEP_WIDTH + 1 }]}>
      {outlines.map((_, index) => (
        <Touchable
          key={index}
          aria-label={t('strokes.position', { position: index + 1, total: outlines.length })}
          onPress={() => onSelect(index)}
          style={{ margin: STEP_MARGIN }}
        >
          <StrokeStep outlines={outlines} strokeIndex={index} size={STEP_SIZE} />
        </Touchable>
      ))}
    </View>
  );
}

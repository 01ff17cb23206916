import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import type { CharacterStrokes } from '@/domain/strokes/strokes';

import { CharacterGrid, StrokeOutlines } from './CharacterGrid';
import { SizedCardText } from './SizedCardText';
import { StrokeOrderSheet } from './StrokeOrderSheet';

const FALLBACK_FONT_RATIO = 0.62;

interface CharacterCellProps {
  character: string;
  /** Without strokes, the character is set in the system font and is not a button. */
  characterStrokes: CharacterStrokes | undefined;
  size: number;
}

export function CharacterCell({
  character,
  characterStrokes,
  size,
}: CharacterCellProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (characterStrokes === undefined) {
    return (
      <View>
        <CharacterGrid size={size} />
        <View style={tw`absolute inset-0 justify-center`}>
          <SizedCardText fontSize={size * FALLBACK_FONT_RATIO}>{character}</SizedCardText>
        </View>
      </View>
    );
  }

  return (
    <>
      <Touchable aria-label={t('strokes.open', { character })} onPress={() => setIsSheetOpen(true)}>
        <CharacterGrid size={size}>
          <StrokeOutlines outlines={characterStrokes.strokes} color="text" />
        </CharacterGrid>
      </Touchable>
      {isSheetOpen && (
        <StrokeOrderSheet
          characterStrokes={characterStrokes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

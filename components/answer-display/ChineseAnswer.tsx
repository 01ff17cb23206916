import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import {
  type AnswerCell,
  getAnswerCells,
  hasSyllables,
  wrapCells,
} from '@/domain/answer/answerCells';
import { getGridLayout, SYLLABLE_HEIGHT_RATIO } from '@/domain/answer/gridLayout';
import type { StrokesByCharacter } from '@/domain/strokes/strokes';
import { CARD_LINE_HEIGHT, type Size } from '@/domain/text/fitFontSize';

import { CharacterCell } from './CharacterCell';
import { CueCaption } from './CueCaption';
import { SizedCardText } from './SizedCardText';

interface ChineseAnswerProps {
  cue: string;
  answer: string;
  strokes: StrokesByCharacter;
  area: Size;
}

export function ChineseAnswer({ cue, answer, strokes, area }: ChineseAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const cells = getAnswerCells(cue, answer);
  const { columnCount, cellSize, gap } = getGridLayout(cells.length, area);
  const syllableFontSize = (cellSize * SYLLABLE_HEIGHT_RATIO) / CARD_LINE_HEIGHT;

  function renderCell({ character, syllable }: AnswerCell, index: number): ReactElement {
    return (
      <View key={index} style={{ width: cellSize }}>
        {syllable !== null && (
          <SizedCardText fontSize={syllableFontSize} style={tw`-mx-2`}>
            {syllable}
          </SizedCardText>
        )}
        <CharacterCell
          character={character}
          characterStrokes={strokes[character]}
          size={cellSize}
        />
      </View>
    );
  }

  return (
    <View style={tw`items-center`}>
      {!hasSyllables(cells) && <CueCaption cue={cue} width={area.width} color="text" />}
      <View role="group" aria-label={t('practice.answer', { answer })} style={{ gap }}>
        {wrapCells(cells, columnCount).map((row, rowIndex) => (
          <View key={rowIndex} style={[tw`flex-row items-end`, { gap }]}>
            {row.map(renderCell)}
          </View>
        ))}
      </View>
      {Object.keys(strokes).length > 0 && (
        <Caption isCentered style={tw`mt-4`}>
          {t('strokes.hint')}
        </Caption>
      )}
    </View>
  );
}

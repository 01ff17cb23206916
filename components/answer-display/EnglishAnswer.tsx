import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { CARD_LINE_HEIGHT, fitFontSize, type Size } from '@/domain/text/fitFontSize';

import { CUE_CAPTION_HEIGHT, CueCaption } from './CueCaption';
import { SizedCardText } from './SizedCardText';

/** Andika's ascent in ems. At the font's own line height, every platform puts the baseline here. */
const BASELINE = 1.22;
/** The four lines of 四线三格, at Andika's ascender, x-height, baseline and descender. */
const RULED_LINES = [
  { offset: BASELINE - 0.82, color: 'ruledLine' },
  { offset: BASELINE - 0.51, color: 'ruledLine' },
  { offset: BASELINE, color: 'gridLine' },
  { offset: BASELINE + 0.31, color: 'ruledLine' },
];

interface EnglishAnswerProps {
  cue: string;
  answer: string;
  area: Size;
}

export function EnglishAnswer({ cue, answer, area }: EnglishAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [textHeight, setTextHeight] = useState(0);
  const textArea = { width: area.width, height: area.height - CUE_CAPTION_HEIGHT };
  const fontSize = fitFontSize(answer, textArea, {
    minFontSize: 22,
    maxFontSize: Math.min(104, area.width / 4.4),
  });
  const lineWidth = fontSize < 48 ? 1 : 2;
  const lineCount = Math.max(1, Math.round(textHeight / (fontSize * CARD_LINE_HEIGHT)));

  return (
    <View>
      <CueCaption cue={cue} width={area.width} color="secondaryText" />
      <View
        role="group"
        aria-label={t('practice.answer', { answer })}
        onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
      >
        <View style={tw`absolute inset-0`}>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <View key={lineIndex} style={tw`flex-1`}>
              {RULED_LINES.map(({ offset, color }) => (
                <View
                  key={offset}
                  style={[
                    tw`absolute inset-x-0 bg-${color}`,
                    { top: offset * fontSize - lineWidth / 2, height: lineWidth },
                  ]}
                />
              ))}
            </View>
          ))}
        </View>
        <SizedCardText fontSize={fontSize}>{answer}</SizedCardText>
      </View>
    </View>
  );
}

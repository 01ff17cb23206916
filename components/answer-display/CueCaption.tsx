import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { fitFontSize } from '@/domain/text/fitFontSize';

import { SizedCardText } from './SizedCardText';

export const CUE_CAPTION_HEIGHT = 56;

interface CueCaptionProps {
  cue: string;
  width: number;
  color: ColorToken;
}

/** The whole cue, over a revealed answer. */
export function CueCaption({ cue, width, color }: CueCaptionProps): ReactElement {
  const { tw } = useTheme();
  const fontSize = fitFontSize(
    cue,
    { width, height: CUE_CAPTION_HEIGHT },
    { minFontSize: 16, maxFontSize: 32 },
  );
  return (
    <SizedCardText fontSize={fontSize} color={color} style={tw`mb-1 w-full`}>
      {cue}
    </SizedCardText>
  );
}

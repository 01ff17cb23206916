import type { ReactElement } from 'react';

import { Typography, type TypographyProps } from '@/components/ui/Typography';
import { CARD_LINE_HEIGHT } from '@/domain/text/fitFontSize';

interface SizedCardTextProps extends TypographyProps {
  fontSize: number;
}

/** Centered card text whose size was fitted to its area, and so ignores the system text size. */
export function SizedCardText({ fontSize, style, ...textProps }: SizedCardTextProps): ReactElement {
  return (
    <Typography
      variant="card"
      isCentered
      allowFontScaling={false}
      {...textProps}
      style={[
        { fontSize, lineHeight: fontSize * CARD_LINE_HEIGHT, includeFontPadding: false },
        style,
      ]}
    />
  );
}

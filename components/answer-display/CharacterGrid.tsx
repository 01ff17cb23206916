import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { GLYPH_SIZE, GLYPH_TRANSFORM, GLYPH_VIEW_BOX } from '@/domain/strokes/strokeGeometry';

const CENTER = GLYPH_SIZE / 2;
const CENTER_LINES = `M${CENTER} 0V${GLYPH_SIZE}M0 ${CENTER}H${GLYPH_SIZE}`;

interface CharacterGridProps {
  size: number;
  /** SVG elements in the coordinates of the stroke data. */
  children?: ReactNode;
}

/** A 田字格: the square with dashed center lines in which a child writes one character. */
export function CharacterGrid({ size, children }: CharacterGridProps): ReactElement {
  const { colors } = useTheme();
  const unitsPerPoint = GLYPH_SIZE / size;
  const side = GLYPH_SIZE - 2 * unitsPerPoint;
  return (
    <Svg width={size} height={size} viewBox={GLYPH_VIEW_BOX}>
      <G fill="none" stroke={colors.gridLine}>
        <Rect
          x={unitsPerPoint}
          y={unitsPerPoint}
          width={side}
          height={side}
          rx={56}
          strokeWidth={1.5 * unitsPerPoint}
        />
        <Path d={CENTER_LINES} strokeWidth={unitsPerPoint} strokeDasharray="28 22" />
      </G>
      <G transform={GLYPH_TRANSFORM}>{children}</G>
    </Svg>
  );
}

interface StrokeOutlinesProps {
  outlines: string[];
  color: ColorToken;
}

/** All outlines in the data have the same winding, so one path fills their overlaps correctly. */
export function StrokeOutlines({ outlines, color }: StrokeOutlinesProps): ReactElement | null {
  const { colors } = useTheme();
  return outlines.length > 0 ? <Path d={outlines.join(' ')} fill={colors[color]} /> : null;
}

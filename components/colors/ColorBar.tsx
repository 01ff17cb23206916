import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

export interface BarSegment {
  color: ColorToken;
  weight: number;
  isFaded?: boolean;
}

const EMPTY_SEGMENT: BarSegment = { color: 'border', weight: 1 };

/** A row of rounded segments whose widths follow their weights. */
export function ColorBar({ segments }: { segments: BarSegment[] }): ReactElement {
  const { tw } = useTheme();
  const filledSegments = segments.filter(({ weight }) => weight > 0);
  const visibleSegments = filledSegments.length > 0 ? filledSegments : [EMPTY_SEGMENT];
  return (
    <View style={[tw`flex-row`, { gap: segments.length > 25 ? 1 : 3 }]}>
      {visibleSegments.map(({ color, weight, isFaded }, index) => (
        <View
          key={index}
          style={[
            tw`h-2 min-w-0.5 rounded-full bg-${color}`,
            { flex: weight, opacity: isFaded ? 0.3 : 1 },
          ]}
        />
      ))}
    </View>
  );
}

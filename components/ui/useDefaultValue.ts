import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/**
 * Returns the `defaultValue` for an uncontrolled input whose current content is `text`. React
 * Native writes that prop to the native field whenever it or the text style changes. It therefore
 * stays constant during typing, and takes the current text only together with a style change.
 */
export function useDefaultValue(text: string | undefined): string | undefined {
  const styleKey = `${useTheme().scheme} ${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text });
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text });
  return snapshot.text;
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_COLUMN_WIDTH,
  MAX_WIDE_WIDTH,
  SCREEN_PADDING,
  SHORT_WINDOW_HEIGHT,
  TABLET_MIN_SIDE,
} from '@/constants/layout';

export interface WindowLayout {
  isTablet: boolean;
  /** True when a header has room for a search field and a button beside its title. */
  isLandscape: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > Math.max(height, MAX_COLUMN_WIDTH * fontScale),
    isShort: height < SHORT_WINDOW_HEIGHT && width >= TABLET_MIN_SIDE,
    hasLargeText: fontScale > 1.3,
  };
}

export interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Centers content in a column of limited width, clear of notches and the home indicator. */
export function useContentPadding(isWide = false): ContentPadding {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const edgePadding = SCREEN_PADDING + Math.max(insets.left, insets.right);
  const maxWidth = isWide ? MAX_WIDE_WIDTH : MAX_COLUMN_WIDTH;
  return {
    paddingHorizontal: Math.max(edgePadding, (width - maxWidth) / 2),
    paddingBottom: Math.max(insets.bottom + 4, 16),
  };
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { useContentPadding } from './useWindowLayout';

interface KeyboardFooterProps {
  children: ReactNode;
  accessory?: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** A footer that rises with the keyboard. */
export function KeyboardFooter({
  children,
  accessory,
  onHeightChange,
}: KeyboardFooterProps): ReactElement {
  const { tw } = useTheme();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentPadding();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[tw`bg-background`, { paddingBottom: bottomInset }]}
    >
      <View onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}>
        {children && <View style={[tw`py-3`, { paddingHorizontal }]}>{children}</View>}
        {accessory}
      </View>
    </KeyboardStickyView>
  );
}

import BottomSheet, { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

export const MAX_SHEET_WIDTH = 560;

function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { tw } = useTheme();
  const { close } = useBottomSheet();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[tw`absolute inset-0 bg-shadow/55`, animatedStyle]}>
      <Backdrop onPress={close} />
    </Animated.View>
  );
}

interface SheetFrameProps {
  label: string;
  onClose: () => void;
  /** One scrollable from the bottom-sheet library, whose content sets the height. */
  children: ReactNode;
}

export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactElement {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);

  return (
    <Overlay label={label} onClose={onClose}>
      <BottomSheet
        // The library's defaults merge the content into one element with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        backdropComponent={SheetBackdrop}
        enablePanDownToClose
        enableOverDrag={false}
        topInset={insets.top + 16}
        onClose={onClose}
        style={[tw`overflow-hidden rounded-t-[32px] bg-surface`, { marginHorizontal }]}
      >
        {children}
      </BottomSheet>
    </Overlay>
  );
}

import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useRegisterOverlay } from '@/contexts/OverlayContext';

import { useBackHandler } from './useBackHandler';
import { useTimeout } from './useTimeout';

const EXIT_ANIMATION = FadeOut.duration(140);

/** Taps are blocked this long, so that the second tap of a double tap cannot answer the overlay. */
const INPUT_DELAY_MS = 350;

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of a sheet or dialog, open while it is mounted. It is a portal instead of a
 * native Modal, so that toasts stay visible and iOS can present the share sheet over it.
 *
 * `children` render outside the navigator and receive new props one render late. Query hooks
 * therefore belong in the component that renders the overlay, and the state of a controlled
 * input belongs in a component inside it.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const registerOverlay = useRegisterOverlay();
  // The portal host renders all overlays as one array, so each needs its own key.
  const overlayId = useId();
  const [isOpening, setIsOpening] = useState(true);
  useTimeout(() => setIsOpening(false), INPUT_DELAY_MS);
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        exiting={EXIT_ANIMATION}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </Animated.View>
    </Portal>
  );
}

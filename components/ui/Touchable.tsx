import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_STYLES = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  dimmed: { opacity: 0.7 },
});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  const pressedStyle = useReducedMotion() ? PRESSED_STYLES.dimmed : PRESSED_STYLES.scaled;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

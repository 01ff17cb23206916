import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  focused: { flex: 1 },
  unfocused: { flex: 1, pointerEvents: 'none' },
});

/** Blocks taps on a screen that is animating away, so that a double tap navigates once. */
export function FocusGuard({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View collapsable={false} style={isFocused ? styles.focused : styles.unfocused}>
      {children}
    </View>
  );
}

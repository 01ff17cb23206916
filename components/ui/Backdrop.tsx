import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The area around a sheet or dialog. Screen readers use the Close or Cancel button instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { convertToneNumbers } from '@/domain/pinyin/convertToneNumbers';
import { getToneEdits, getUmlautEdit, type TextEdit } from '@/domain/pinyin/toneEdits';

export interface PinyinInput {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  attachField: (field: TextInput | null) => void;
  focusField: () => void;
  convertNumbers: () => void;
  toneEdits: TextEdit[];
  umlautEdit: TextEdit;
  applyEdit: (edit: TextEdit) => void;
}

/**
 * Connects a controlled Pinyin field to the tone bar. Typed text is echoed unchanged, and is
 * rewritten only on a tap or on blur, so that IME composition is never interrupted.
 */
export function usePinyinInput(text: string, onChangeText: (text: string) => void): PinyinInput {
  const [field, attachField] = useState<TextInput | null>(null);
  const [cursor, setCursor] = useState({ index: Infinity, isForced: false });
  const cursorIndex = Math.min(cursor.index, text.length);

  return {
    inputProps: {
      value: text,
      selection: cursor.isForced ? { start: cursorIndex, end: cursorIndex } : undefined,
      onChangeText(typedText) {
        setCursor(({ index }) => ({ index, isForced: false }));
        onChangeText(typedText);
      },
      onSelectionChange: ({ nativeEvent }) =>
        setCursor({ index: nativeEvent.selection.end, isForced: false }),
    },
    attachField,
    focusField: () => field?.focus(),
    convertNumbers: () => onChangeText(convertToneNumbers(text)),
    toneEdits: getToneEdits(text, cursorIndex),
    umlautEdit: getUmlautEdit(text, cursorIndex),
    applyEdit(edit) {
      field?.focus();
      onChangeText(edit.text);
      setCursor({ index: edit.cursorIndex, isForced: true });
    },
  };
}

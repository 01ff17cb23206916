import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { CardContent, CardFields } from '@/domain/card/card';
import {
  type CardError,
  findCardError,
  normalizeCard,
  validateCard,
} from '@/domain/card/validateCard';

import { type PinyinInput, usePinyinInput } from './usePinyinInput';

export type FieldName = keyof CardFields;

const FIELD_NAMES: FieldName[] = ['cue', 'answer', 'note'];

export interface CardForm {
  /** As typed. */
  values: CardContent;
  /** As it would be stored. */
  content: CardContent;
  hasChangedText: boolean;
  /** True when the Pinyin cue is the field that had the focus last. */
  isPinyinActive: boolean;
  pinyinInput: PinyinInput;
  /** Changes when the fields are cleared, so that uncontrolled inputs can remount. */
  clearCount: number;
  updateValues: (changes: Partial<CardContent>) => void;
  setActiveField: (field: FieldName) => void;
  touchField: (field: FieldName) => void;
  /** Returns the field's error once the field was touched. */
  getError: (field: FieldName) => CardError | null;
  /** Shows all errors, and returns true when there is none. */
  validateFields: () => boolean;
  clearFields: () => void;
}

export function useCardForm(initialContent: CardContent): CardForm {
  const [values, setValues] = useState(initialContent);
  const [touchedFields, setTouchedFields] = useState<FieldName[]>([]);
  const [activeField, setActiveField] = useState<FieldName | null>(null);
  const [clearCount, setClearCount] = useState(0);
  const pinyinInput = usePinyinInput(values.cue, (cue) => updateValues({ cue }));
  const content = normalizeCard(values);
  const errors = validateCard(content);

  function updateValues(changes: Partial<CardContent>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  return {
    values,
    content,
    hasChangedText: FIELD_NAMES.some((field) => content[field] !== initialContent[field]),
    isPinyinActive: values.type === 'zh' && activeField === 'cue',
    pinyinInput,
    clearCount,
    updateValues,
    setActiveField,
    touchField: (field) => setTouchedFields((fields) => [...fields, field]),
    getError: (field) => (touchedFields.includes(field) ? errors[field] : null),
    validateFields() {
      setTouchedFields(FIELD_NAMES);
      const isValid = findCardError(content) === null;
      // On a small phone the keyboard can cover the error.
      if (!isValid) Keyboard.dismiss();
      return isValid;
    },
    clearFields() {
      pinyinInput.focusField();
      updateValues({ cue: '', answer: '', note: null });
      setTouchedFields([]);
      setClearCount((count) => count + 1);
    },
  };
}

import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { CardForm, FieldName } from '@/hooks/useCardForm';

interface CardFormFieldsProps {
  form: CardForm;
  autoFocus?: boolean;
  cueWarning?: string | null;
  onSubmit: () => void;
  /** Shown under the cue. */
  children?: ReactNode;
}

export function CardFormFields({
  form,
  autoFocus,
  cueWarning,
  onSubmit,
  children,
}: CardFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const answerRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const { type } = form.values;
  const { attachField, inputProps, convertNumbers } = form.pinyinInput;

  function getFieldProps(field: FieldName): Partial<TextFieldProps> {
    const error = form.getError(field);
    const isPinyin = field === 'cue' && type === 'zh';
    const uncontrolledProps = {
      defaultValue: form.values[field] ?? '',
      onChangeText: (text: string) => form.updateValues({ [field]: text }),
    };
    return {
      ...(isPinyin ? inputProps : uncontrolledProps),
      error: error && t(`cardErrors.${error}`),
      returnKeyType: field === 'note' ? 'done' : 'next',
      submitBehavior: 'submit',
      onFocus: () => form.setActiveField(field),
      onBlur() {
        if (isPinyin) convertNumbers();
        // Leaving an empty field, for example to choose a list, is not an error yet.
        if (form.values[field]) form.touchField(field);
      },
    };
  }

  return (
    <>
      <TextField
        key={type === 'zh' ? 'pinyin' : `cue-${form.clearCount}`}
        ref={attachField}
        {...getFieldProps('cue')}
        variant="card"
        autoFocus={autoFocus}
        label={t(`cardForm.cueLabels.${type}`)}
        placeholder={t(`cardForm.cuePlaceholders.${type}`)}
        warning={cueWarning}
        onSubmitEditing={() => answerRef.current?.focus()}
      />
      {children}
      <TextField
        key={`answer-${form.clearCount}`}
        ref={answerRef}
        {...getFieldProps('answer')}
        variant="card"
        label={t(`cardForm.answerLabels.${type}`)}
        placeholder={t(`cardForm.answerPlaceholders.${type}`)}
        onSubmitEditing={() => noteRef.current?.focus()}
      />
      <TextField
        key={`note-${form.clearCount}`}
        ref={noteRef}
        {...getFieldProps('note')}
        label={t('cardForm.note')}
        placeholder={t('cardForm.notePlaceholder')}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToneBar } from '@/components/card-form/ToneBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { Caption, Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { BatchRow } from '@/domain/batch/batchRow';
import type { CardContent } from '@/domain/card/card';
import { findCardError, normalizeCard } from '@/domain/card/validateCard';
import { useCuesByAnswer } from '@/hooks/useBatch';
import { usePinyinInput } from '@/hooks/usePinyinInput';

interface PinyinDialogProps {
  /** The rows without Pinyin when the dialog opened. */
  rows: BatchRow[];
  onSave: (lineNumber: number, content: CardContent) => void;
  onClose: () => void;
}

interface PinyinFormProps extends PinyinDialogProps {
  knownCues: ReadonlyMap<string, string> | undefined;
}

function PinyinForm({ rows, knownCues, onSave, onClose }: PinyinFormProps): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [rowIndex, setRowIndex] = useState(0);
  const [typedCue, setTypedCue] = useState<string | null>(null);
  const row = rows[rowIndex];
  const cue = typedCue ?? knownCues?.get(row?.answer ?? '') ?? '';
  const input = usePinyinInput(cue, setTypedCue);
  const { attachField, inputProps } = input;
  if (row === undefined) return null;

  const { answer, note, lineNumber } = row;
  const content = normalizeCard({ type: 'zh', cue, answer, note });
  const error = findCardError(content);
  const isLastRow = rowIndex === rows.length - 1;

  function showNextRow(): void {
    if (isLastRow) return onClose();
    setRowIndex(rowIndex + 1);
    setTypedCue(null);
    input.focusField();
  }

  function saveCue(): void {
    if (error !== null) return;
    onSave(lineNumber, content);
    showNextRow();
  }

  function saveAndClose(): void {
    if (typedCue !== null && error === null) onSave(lineNumber, content);
    onClose();
  }

  return (
    <>
      <Caption isCentered style={tw`-mt-3`}>{`${rowIndex + 1} / ${rows.length}`}</Caption>
      <Typography variant="cardLarge" isCentered numberOfLines={3} style={tw`-my-2`}>
        {answer}
      </Typography>
      <TextField
        ref={attachField}
        {...inputProps}
        autoFocus
        variant="card"
        label={t('cardForm.cueLabels.zh')}
        placeholder={t('cardForm.cuePlaceholders.zh')}
        error={error && cue !== '' ? t(`cardErrors.${error}`) : null}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={saveCue}
      />
      <ToneBar input={input} style={tw`rounded-2xl`} />
      <ButtonRow
        secondary={{ label: t('batch.skip'), onPress: showNextRow }}
        primary={{
          label: isLastRow ? t('common.done') : t('batch.next'),
          disabled: error !== null,
          onPress: saveCue,
        }}
      />
      <Button variant="link" label={t('common.close')} onPress={saveAndClose} style={tw`-mb-3`} />
    </>
  );
}

export function PinyinDialog(props: PinyinDialogProps): ReactElement {
  const { t } = useTranslation();
  const { data: knownCues } = useCuesByAnswer(props.rows.map((row) => row.answer));
  return (
    <Dialog title={t('batch.addPinyin')} hasInput onClose={props.onClose}>
      <PinyinForm {...props} knownCues={knownCues} />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardFormFields } from '@/components/card-form/CardFormFields';
import { ToneBar } from '@/components/card-form/ToneBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { useTheme } from '@/contexts/ThemeContext';
import type { BatchRow } from '@/domain/batch/batchRow';
import type { CardContent, CardType } from '@/domain/card/card';
import { useCardForm } from '@/hooks/useCardForm';

interface LineDialogProps {
  row: BatchRow;
  type: CardType;
  onSave: (content: CardContent) => void;
  onRemove: () => void;
  onClose: () => void;
}

function LineForm({ row, type, onSave, onRemove, onClose }: LineDialogProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const form = useCardForm({ type, cue: row.cue, answer: row.answer, note: row.note });

  function saveLine(): void {
    if (form.validateFields()) onSave(form.content);
  }

  return (
    <>
      <CardFormFields form={form} onSubmit={saveLine}>
        {type === 'zh' && <ToneBar input={form.pinyinInput} style={tw`rounded-2xl`} />}
      </CardFormFields>
      <ButtonRow
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        primary={{ label: t('common.done'), onPress: saveLine }}
      />
      <Button variant="link" color="redLabel" label={t('batch.removeLine')} onPress={onRemove} />
    </>
  );
}

export function LineDialog(props: LineDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('batch.line', { lineNumber: props.row.lineNumber })}
      hasInput
      onClose={props.onClose}
    >
      <LineForm {...props} />
    </Dialog>
  );
}

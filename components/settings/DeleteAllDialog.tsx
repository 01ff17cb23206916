import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { LITERAL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { isDeleteConfirmation } from '@/domain/settings/isDeleteConfirmation';
import { useDeleteAllData, useRecordCounts } from '@/hooks/useBackup';

interface DeleteAllDialogProps {
  onExport: () => void;
  onClose: () => void;
}

export function DeleteAllDialog({ onExport, onClose }: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const showToast = useToast();
  const { formatRecordCounts } = useFormatters();
  const { data: counts } = useRecordCounts();
  const deleteAllData = useDeleteAllData();
  const [typedText, setTypedText] = useState('');

  function handleDeleted(): void {
    showToast(t('settings.allDeleted'));
    onClose();
  }

  return (
    <Dialog
      icon="trash"
      tint="red"
      title={t('settings.deleteAllTitle')}
      message={counts && t('settings.deleteAllMessage', { records: formatRecordCounts(counts) })}
      hasInput
      onClose={onClose}
    >
      <TextField
        {...LITERAL_INPUT_PROPS}
        label={t('settings.deleteAllLabel')}
        returnKeyType="done"
        onChangeText={setTypedText}
        style={tw`text-center`}
      />
      <Button
        variant="danger"
        label={t('settings.deleteAll')}
        disabled={!isDeleteConfirmation(typedText)}
        isLoading={deleteAllData.isRunning}
        onPress={() => deleteAllData.run(undefined, handleDeleted)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      <Button
        variant="link"
        label={t('settings.exportFirst')}
        onPress={onExport}
        style={tw`-mb-3`}
      />
    </Dialog>
  );
}

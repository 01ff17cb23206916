import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileReference } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { useFormatters } from '@/contexts/FormattersContext';
import { countRecords } from '@/domain/backup/backup';
import { useBackupFile, useRecoverDatabase } from '@/hooks/useBackup';

import { describeBackupError } from './describeBackupError';

interface RecoveryDialogProps {
  file: FileReference;
  onRecovered: () => void;
  onClose: () => void;
}

/** Imports a backup when the database does not open. */
export function RecoveryDialog({ file, onRecovered, onClose }: RecoveryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatRecordCounts } = useFormatters();
  const { data: backup, error } = useBackupFile(file);
  const recoverDatabase = useRecoverDatabase();

  function handleRecovered(): void {
    onClose();
    onRecovered();
  }

  if (error) {
    return (
      <Dialog
        icon="document"
        tint="red"
        title={t('backup.invalidTitle')}
        message={describeBackupError(t, error)}
        onClose={onClose}
      >
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
      </Dialog>
    );
  }
  if (!backup) return <ProgressDialog title={t('backup.checking')} progress={0} />;
  if (recoverDatabase.isRunning)
    return <ProgressDialog title={t('backup.importing')} progress={recoverDatabase.progress} />;

  return (
    <ConfirmDialog
      icon="document-text"
      title={t('databaseError.restoreTitle')}
      message={t('databaseError.restoreMessage', {
        records: formatRecordCounts(countRecords(backup)),
      })}
      confirmLabel={t('databaseError.restore')}
      onConfirm={() => recoverDatabase.run(backup, handleRecovered)}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import type { ExportFlow } from '@/hooks/useExportFlow';

export function ExportDialogs({ flow }: { flow: ExportFlow }): ReactElement | null {
  const { t } = useTranslation();
  if (flow.progress !== null)
    return <ProgressDialog title={t('backup.exporting')} progress={flow.progress} />;
  if (!flow.isConfirming) return null;
  return (
    <ConfirmDialog
      icon="save-outline"
      title={t('backup.savedTitle')}
      message={t('backup.savedMessage')}
      confirmLabel={t('backup.savedYes')}
      cancelLabel={t('backup.savedNo')}
      onConfirm={flow.confirmSaved}
      onClose={flow.dismissPrompt}
    />
  );
}

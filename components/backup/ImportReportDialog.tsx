import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { ImportReport } from '@/domain/backup/backup';

import { RecordTable } from './RecordTable';

interface ImportReportDialogProps {
  report: ImportReport;
  onClose: () => void;
}

export function ImportReportDialog({ report, onClose }: ImportReportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { added, skipped, droppedCardCount, droppedItemCount } = report;
  return (
    <Dialog icon="checkmark" title={t('backup.resultTitle')} onClose={onClose}>
      <RecordTable
        columns={[
          { title: t('backup.added'), counts: added },
          { title: t('backup.skipped'), counts: skipped },
        ]}
      />
      {droppedCardCount > 0 && (
        <Notice
          icon="warning"
          tint="yellow"
          message={t('backup.droppedCards', { count: droppedCardCount })}
        />
      )}
      {droppedItemCount > 0 && (
        <Notice
          icon="warning"
          tint="yellow"
          message={t('backup.droppedItems', { count: droppedItemCount })}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

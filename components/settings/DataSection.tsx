import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileReference } from '@/adapters/adapters';
import { ExportDialogs } from '@/components/backup/ExportDialogs';
import { MenuRow } from '@/components/ui/Row';
import { RowSection } from '@/components/ui/Section';
import { useFormatters } from '@/contexts/FormattersContext';
import type { ImportMode } from '@/domain/backup/backup';
import { usePickFile, useSnapshot } from '@/hooks/useBackup';
import { useExportFlow } from '@/hooks/useExportFlow';
import { useSettings } from '@/hooks/useSettings';

import { DeleteAllDialog } from './DeleteAllDialog';

interface DataSectionProps {
  onImport: (file: FileReference, initialMode?: ImportMode) => void;
}

export function DataSection({ onImport }: DataSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { lastExportedAt } = useSettings();
  const { data: snapshot } = useSnapshot();
  const exportFlow = useExportFlow();
  const pickBackup = usePickFile(onImport);
  const [isDeleting, setIsDeleting] = useState(false);
  const exportStatus = lastExportedAt
    ? t('backup.lastExported', { day: formatDay(lastExportedAt) })
    : t('backup.neverExported');

  function exportBeforeDelete(): void {
    setIsDeleting(false);
    exportFlow.startExport();
  }

  return (
    <>
      <RowSection title={t('settings.data')}>
        <MenuRow
          icon="share-outline"
          title={t('backup.export')}
          description={exportStatus}
          onPress={exportFlow.startExport}
        />
        <MenuRow icon="download-outline" title={t('backup.import')} onPress={pickBackup} />
        {snapshot && (
          <MenuRow
            icon="arrow-undo-outline"
            title={t('backup.restoreSnapshot')}
            onPress={() => onImport({ ...snapshot, name: t('backup.snapshotName') }, 'replace')}
          />
        )}
        <MenuRow
          icon="trash-outline"
          tint="red"
          title={t('settings.deleteAll')}
          onPress={() => setIsDeleting(true)}
        />
      </RowSection>
      <ExportDialogs flow={exportFlow} />
      {isDeleting && (
        <DeleteAllDialog onExport={exportBeforeDelete} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportDialogs } from '@/components/backup/ExportDialogs';
import { Notice } from '@/components/ui/Notice';
import { useIsExportReminderDue } from '@/hooks/useBackup';
import { useExportFlow } from '@/hooks/useExportFlow';

export function ExportReminder(): ReactElement | null {
  const { t } = useTranslation();
  const isDue = useIsExportReminderDue();
  const exportFlow = useExportFlow();
  if (!isDue) return null;
  return (
    <>
      <Notice
        icon="shield-outline"
        message={t('home.exportReminder')}
        action={{ label: t('backup.export'), onPress: exportFlow.startExport }}
      />
      <ExportDialogs flow={exportFlow} />
    </>
  );
}

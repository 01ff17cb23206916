import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OptionGroup } from '@/components/ui/OptionGroup';
import { ProgressDialog } from '@/components/ui/ProgressDialog';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Surface } from '@/components/ui/Surface';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import {
  type Backup,
  countRecords,
  hasRecords,
  type ImportMode,
  type ImportReport,
  type RecordCounts,
} from '@/domain/backup/backup';
import { useImportBackup } from '@/hooks/useBackup';

import { ImportReportDialog } from './ImportReportDialog';
import { RecordTable } from './RecordTable';

interface ImportFormProps {
  header: ReactNode;
  fileName: string;
  backup: Backup;
  deviceCounts: RecordCounts;
  initialMode?: ImportMode;
  onDone: () => void;
}

export function ImportForm({
  header,
  fileName,
  backup,
  deviceCounts,
  initialMode,
  onDone,
}: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDayAndTime } = useFormatters();
  const importBackup = useImportBackup(backup);
  const hasDeviceData = hasRecords(deviceCounts);
  // On an empty device, Replace loses nothing and also restores the settings.
  const [mode, setMode] = useState(initialMode ?? (hasDeviceData ? 'merge' : 'replace'));
  const [report, setReport] = useState<ImportReport | null>(null);
  const replaceHint = hasDeviceData
    ? t('backup.replaceHint', { count: deviceCounts.cards })
    : t('backup.replaceEmptyHint');

  const footer = (
    <Button
      variant={mode === 'replace' && hasDeviceData ? 'danger' : 'primary'}
      label={t(`backup.modes.${mode}`)}
      disabled={report !== null}
      onPress={() => importBackup.run(mode, setReport)}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Surface style={tw`px-4 py-2`}>
        <Row
          icon="document-text"
          tint="green"
          title={fileName}
          description={t('backup.exportedAt', { time: formatDayAndTime(backup.exportedAt) })}
        />
        <RecordTable
          columns={[
            { title: t('backup.inFile'), counts: countRecords(backup) },
            { title: t('backup.onDevice'), counts: deviceCounts },
          ]}
        />
      </Surface>
      <OptionGroup
        label={t('backup.import')}
        options={[
          { value: 'merge', label: t('backup.modes.merge'), description: t('backup.mergeHint') },
          { value: 'replace', label: t('backup.modes.replace'), description: replaceHint },
        ]}
        value={mode}
        onChange={setMode}
      />
      {importBackup.isRunning && (
        <ProgressDialog title={t('backup.importing')} progress={importBackup.progress} />
      )}
      {report && <ImportReportDialog report={report} onClose={onDone} />}
    </ScrollScreen>
  );
}

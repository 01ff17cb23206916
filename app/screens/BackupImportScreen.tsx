import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { describeBackupError } from '@/components/backup/describeBackupError';
import { ImportForm } from '@/components/backup/ImportForm';
import { BoxIllustration } from '@/components/ui/BoxIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { FallbackScreen, LoadingIndicator } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useBackupFile, usePickFile, useRecordCounts } from '@/hooks/useBackup';

export function BackupImportScreen({
  navigation,
  route,
}: StackScreenProps<'BackupImport'>): ReactElement {
  const { file, initialMode } = route.params;
  const { t } = useTranslation();
  const { data: backup, error } = useBackupFile(file);
  const countsQuery = useRecordCounts();
  const pickAnotherFile = usePickFile((newFile) => navigation.replaceParams({ file: newFile }));
  const header = <StackHeader title={t('backup.import')} onExit={navigation.goBack} />;

  if (error) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<BoxIllustration color="red" icon="document" />}
          title={t('backup.invalidTitle')}
          message={describeBackupError(t, error)}
        >
          <Button label={t('backup.chooseAnother')} onPress={pickAnotherFile} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (!backup) {
    // Not delayed: parsing blocks the JavaScript thread, so a timer would fire only afterwards.
    return (
      <ScrollScreen header={header}>
        <LoadingIndicator label={t('backup.checking')} />
      </ScrollScreen>
    );
  }
  if (!countsQuery.data) return <FallbackScreen header={header} query={countsQuery} />;

  return (
    <ImportForm
      header={header}
      fileName={file.name}
      backup={backup}
      deviceCounts={countsQuery.data}
      initialMode={initialMode}
      onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
    />
  );
}

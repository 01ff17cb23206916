import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileReference } from '@/adapters/adapters';
import { RecoveryDialog } from '@/components/backup/RecoveryDialog';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/Screen';
import { usePickFile } from '@/hooks/useBackup';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

interface DatabaseErrorScreenProps {
  reason: 'unreadable' | 'newerSchema';
  onRetry: () => void;
}

export function DatabaseErrorScreen({ reason, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<FileReference | null>(null);
  const pickBackup = usePickFile(setFile);
  useHideSplashScreen();

  return (
    <ScrollScreen>
      <ErrorState
        title={t('databaseError.title')}
        message={t(`databaseError.${reason}`)}
        onRetry={onRetry}
      >
        <Button variant="secondary" label={t('backup.import')} onPress={pickBackup} />
      </ErrorState>
      {file && <RecoveryDialog file={file} onRecovered={onRetry} onClose={() => setFile(null)} />}
    </ScrollScreen>
  );
}

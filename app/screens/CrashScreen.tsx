import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <ScrollScreen>
      <ErrorState
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        onRetry={onRetry}
      />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import type { ExitGuard } from './useExitGuard';

export function DiscardDialog({ guard }: { guard: ExitGuard }): ReactElement | null {
  const { t } = useTranslation();
  if (!guard.isPrompting) return null;
  return (
    <ConfirmDialog
      icon="create"
      tint="red"
      title={t('cardForm.discardTitle')}
      message={t('cardForm.discardMessage')}
      confirmLabel={t('cardForm.discard')}
      cancelLabel={t('cardForm.keepEditing')}
      onConfirm={guard.confirmExit}
      onClose={guard.cancelExit}
    />
  );
}

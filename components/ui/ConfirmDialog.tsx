import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children' | 'hasInput'> {
  confirmLabel: string;
  cancelLabel?: string;
  isRunning?: boolean;
  onConfirm: () => void;
}

/** A red dialog confirms a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isRunning,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Button
        variant={dialogProps.tint === 'red' ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isRunning}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}

export function DeleteDialog(
  props: Omit<ConfirmDialogProps, 'icon' | 'tint' | 'confirmLabel'>,
): ReactElement {
  const { t } = useTranslation();
  return <ConfirmDialog icon="trash" tint="red" confirmLabel={t('common.delete')} {...props} />;
}

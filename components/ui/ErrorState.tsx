import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxIllustration } from './BoxIllustration';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  /** Further actions. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<BoxIllustration color="red" icon="alert-circle" />}
      title={title}
      message={message}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

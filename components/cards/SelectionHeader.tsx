import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import type { CardSelection } from '@/hooks/useCardSelection';

interface SelectionHeaderProps {
  title: string;
  selection: CardSelection;
  onExit: () => void;
  children?: ReactNode;
}

/** A stack header that shows the number of selected cards in selection mode. */
export function SelectionHeader({ selection, ...headerProps }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  if (selection.selectedIds === null) return <StackHeader {...headerProps} />;
  return (
    <StackHeader
      {...headerProps}
      title={t('cardActions.selectedCount', { count: selection.selectedIds.size })}
      exitKind="close"
      exitLabel={t('cardActions.endSelection')}
      onExit={selection.endSelection}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileReference } from '@/adapters/adapters';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { getTotalCount } from '@/domain/card/color';
import type { ListSummary } from '@/domain/list/list';
import { usePickFile } from '@/hooks/useBackup';
import { useUpdateSettings } from '@/hooks/useSettings';

import { EmptyBoxes } from './ColorBoxes';
import { HomeHeader } from './HomeHeader';

interface EmptyHomeProps {
  lists: ListSummary[];
  addCardsButton: ReactNode;
  onImportBackup: (file: FileReference) => void;
}

/** Home when the scope has no cards, whether or not other lists have some. */
export function EmptyHome({ lists, addCardsButton, onImportBackup }: EmptyHomeProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const pickBackup = usePickFile(onImportBackup);

  if (lists.some((list) => getTotalCount(list) > 0)) {
    return (
      <ScrollScreen header={<HomeHeader lists={lists} />}>
        <EmptyState
          illustration={<EmptyBoxes />}
          title={t('home.emptyScopeTitle')}
          message={t('home.emptyScopeMessage')}
        >
          {addCardsButton}
          <Button
            variant="secondary"
            label={t('home.showAllLists')}
            onPress={() => updateSettings.run({ lastScopeListIds: [] })}
          />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<TabHeader title={t('home.welcome')} subtitle={t('home.welcomeSubtitle')} />}
    >
      <EmptyState
        illustration={<EmptyBoxes />}
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
      >
        {addCardsButton}
        <Button variant="secondary" label={t('backup.import')} onPress={pickBackup} />
      </EmptyState>
    </ScrollScreen>
  );
}

import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CardList } from '@/components/cards/CardList';
import { SelectionFooter } from '@/components/cards/SelectionFooter';
import { SelectionHeader } from '@/components/cards/SelectionHeader';
import { BoxIllustration } from '@/components/ui/BoxIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/useWindowLayout';
import { useCardSelection } from '@/hooks/useCardSelection';

export function MostMissedScreen({
  navigation,
  route,
}: StackScreenProps<'MostMissed'>): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const selection = useCardSelection();
  const { selectedIds, selectCards, endSelection } = selection;
  const title = t('mostMissed.title');

  const openCard = useCallback(
    (cardId: string) => navigation.navigate('EditCard', { cardId }),
    [navigation],
  );

  const footer = selectedIds ? (
    <SelectionFooter selectedIds={selectedIds} worksheetTitle={title} onDone={endSelection} />
  ) : (
    <Button
      variant="secondary"
      icon="checkbox-outline"
      label={t('mostMissed.select')}
      onPress={() => selectCards([])}
    />
  );

  return (
    <Screen
      header={<SelectionHeader title={title} selection={selection} onExit={navigation.goBack} />}
      footer={footer}
      hasFooterBar
    >
      <CardList
        filter={{ listIds: route.params.listIds, isMissed: true }}
        sort="mostMissed"
        hasLocation
        selection={selection}
        padding={padding}
        emptyState={
          <EmptyState
            illustration={<BoxIllustration color="green" icon="checkmark-circle" />}
            title={t('mostMissed.emptyTitle')}
            message={t('mostMissed.emptyMessage')}
          />
        }
        onOpenCard={openCard}
      />
    </Screen>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { ContentPadding } from '@/components/ui/useWindowLayout';
import { VirtualizedList } from '@/components/ui/VirtualizedList';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardFilter, CardSort, ListedCard } from '@/domain/card/card';
import { useCardPages, useLoadCardIds } from '@/hooks/useCards';
import type { CardSelection } from '@/hooks/useCardSelection';

import { CardMenu } from './CardMenu';
import { CardRow, type CardRowOptions } from './CardRow';

interface CardListProps extends Omit<CardRowOptions, 'detail'> {
  filter: CardFilter;
  sort: CardSort;
  selection: CardSelection;
  padding: ContentPadding;
  emptyState: ReactNode;
  onOpenCard: (cardId: string) => void;
}

/** The paged rows of the cards that match `filter`, with their menu and selection. */
export function CardList({
  filter,
  sort,
  selection,
  padding,
  emptyState,
  onOpenCard,
  ...rowOptions
}: CardListProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const pages = useCardPages(filter, sort);
  const loadCardIds = useLoadCardIds(sort);
  const [menuCard, setMenuCard] = useState<ListedCard | null>(null);
  const { selectedIds, selectCards, deselectCards, toggleCard } = selection;
  const cards = pages.items;

  if (cards === undefined || cards.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[tw`grow`, padding]}>
        {cards ? emptyState : <QueryFallback query={pages} />}
      </ScrollView>
    );
  }

  const isAllSelected = cards.every((card) => selectedIds?.has(card.id));

  return (
    <>
      {selectedIds && (
        <Button
          variant="link"
          color="greenLabel"
          icon="checkmark-done"
          label={isAllSelected ? t('common.deselectAll') : t('common.selectAll')}
          onPress={() => loadCardIds.run(filter, isAllSelected ? deselectCards : selectCards)}
          style={[tw`-mt-2 self-end px-2`, { marginHorizontal: padding.paddingHorizontal }]}
        />
      )}
      <VirtualizedList
        data={cards}
        scrollResetKey={JSON.stringify([filter, sort])}
        keyExtractor={(card) => card.id}
        renderItem={({ item: card }) => (
          <View style={tw`pb-2`}>
            <CardRow
              {...rowOptions}
              card={card}
              detail={sort === 'mostMissed' ? 'missedCount' : 'lastReview'}
              isSelected={selectedIds?.has(card.id)}
              onPress={selectedIds ? toggleCard : onOpenCard}
              onOpenMenu={setMenuCard}
            />
          </View>
        )}
        onEndReached={pages.loadNextPage}
        contentContainerStyle={padding}
      />
      {menuCard && (
        <CardMenu
          card={menuCard}
          onSelectSeveral={() => selectCards([menuCard.id])}
          onClose={() => setMenuCard(null)}
        />
      )}
    </>
  );
}

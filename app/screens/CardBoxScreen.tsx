import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CardBoxMenu } from '@/components/card-box/CardBoxMenu';
import { ColorColumns } from '@/components/card-box/ColorColumns';
import { ColorTabs } from '@/components/card-box/ColorTabs';
import { AddCardsSheet } from '@/components/cards/AddCardsSheet';
import { SelectionFooter } from '@/components/cards/SelectionFooter';
import { SelectionHeader } from '@/components/cards/SelectionHeader';
import { getScopeName } from '@/components/lists/getScopeName';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardSort } from '@/domain/card/card';
import { getDueCount } from '@/domain/card/color';
import { getScopeCounts, getScopeLists } from '@/domain/list/scope';
import { useSearchCounts } from '@/hooks/useCards';
import { useCardSelection } from '@/hooks/useCardSelection';
import { useLists } from '@/hooks/useLists';

export function CardBoxScreen({ navigation, route }: StackScreenProps<'CardBox'>): ReactElement {
  const { listIds } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isTablet, isLandscape } = useWindowLayout();
  const { data: lists = [] } = useLists();
  const selection = useCardSelection(route.params.isSelecting);
  const [activeColor, setActiveColor] = useState(route.params.color);
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<CardSort>('newest');
  const [sheet, setSheet] = useState<'addCards' | 'menu' | null>(null);

  const scopeCounts = getScopeCounts(lists, listIds);
  const counts = useSearchCounts(listIds, searchText) ?? scopeCounts;
  const title = getScopeName(t, lists, listIds) ?? t('lists.allCards');
  const isSingleList = listIds.length === 1;
  const { selectedIds } = selection;

  const openCard = useCallback(
    (cardId: string) => navigation.navigate('EditCard', { cardId }),
    [navigation],
  );

  const practiceButton = !selectedIds && getDueCount(scopeCounts) > 0 && (
    <Button
      icon="play"
      label={isSingleList ? t('cardBox.practiceList') : t('cardBox.practiceLists')}
      onPress={() => navigation.navigate('PracticeSetup', { listIds })}
    />
  );
  const searchField = (
    <SearchField label={t('cardBox.search')} text={searchText} onChangeText={setSearchText} />
  );

  const header = (
    <>
      <SelectionHeader title={title} selection={selection} onExit={navigation.goBack}>
        {isLandscape && <View style={tw`flex-1`}>{searchField}</View>}
        {!selectedIds && (
          <>
            <IconButton
              icon="add"
              label={t('addCards.title')}
              onPress={() => setSheet('addCards')}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.options', { name: title })}
              onPress={() => setSheet('menu')}
            />
          </>
        )}
        {isLandscape && practiceButton}
      </SelectionHeader>
      {!isLandscape && searchField}
      {!isTablet && <ColorTabs counts={counts} value={activeColor} onChange={setActiveColor} />}
    </>
  );

  const footer = selectedIds ? (
    <SelectionFooter
      selectedIds={selectedIds}
      worksheetTitle={title}
      onDone={selection.endSelection}
    />
  ) : (
    !isLandscape && practiceButton
  );

  return (
    <Screen header={header} footer={footer} hasFooterBar isWide={isTablet}>
      <ColorColumns
        filter={{ listIds, searchText }}
        counts={counts}
        activeColor={activeColor}
        sort={sort}
        selection={selection}
        onOpenCard={openCard}
        onAddCards={() => setSheet('addCards')}
      />
      {sheet === 'addCards' && (
        <AddCardsSheet
          onSelect={(screenName) => navigation.navigate(screenName, { listIds })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'menu' && (
        <CardBoxMenu
          title={title}
          list={isSingleList ? getScopeLists(lists, listIds)[0] : undefined}
          sort={sort}
          onChangeSort={setSort}
          onSelectSeveral={() => selection.selectCards([])}
          onListDeleted={navigation.goBack}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

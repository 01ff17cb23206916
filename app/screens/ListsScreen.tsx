import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ListMenu } from '@/components/lists/ListMenu';
import { CreateListDialog } from '@/components/lists/ListNameDialog';
import { ListRow } from '@/components/lists/ListRow';
import { BoxIllustration } from '@/components/ui/BoxIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { MenuRow } from '@/components/ui/Row';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/Surface';
import { useContentPadding } from '@/components/ui/useWindowLayout';
import { VirtualizedList } from '@/components/ui/VirtualizedList';
import { useTheme } from '@/contexts/ThemeContext';
import { findFirstColor, getTotalCount } from '@/domain/card/color';
import type { ListSummary } from '@/domain/list/list';
import { getScopeCounts } from '@/domain/list/scope';
import { useLists } from '@/hooks/useLists';

export function ListsScreen({ navigation }: TabScreenProps<'Lists'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const padding = useContentPadding();
  const listsQuery = useLists();
  const [isCreating, setIsCreating] = useState(false);
  const [menuList, setMenuList] = useState<ListSummary | null>(null);

  const openList = useCallback(
    (list: ListSummary) =>
      navigation.navigate('CardBox', { listIds: [list.id], color: findFirstColor(list) }),
    [navigation],
  );

  const header = (
    <TabHeader title={t('tabs.Lists')}>
      <Button
        variant="pill"
        color="primary"
        icon="add"
        label={t('lists.newList')}
        onPress={() => setIsCreating(true)}
      />
    </TabHeader>
  );
  if (!listsQuery.isSuccess) return <FallbackScreen header={header} query={listsQuery} />;

  const lists = listsQuery.data;
  const counts = getScopeCounts(lists, []);
  const allCardsRow = (
    <View style={tw`pb-3`}>
      <RowGroup>
        <MenuRow
          icon="albums"
          title={t('lists.allCards')}
          value={String(getTotalCount(counts))}
          onPress={() =>
            navigation.navigate('CardBox', { listIds: [], color: findFirstColor(counts) })
          }
        />
      </RowGroup>
    </View>
  );

  return (
    <>
      {lists.length === 0 ? (
        <ScrollScreen header={header}>
          <EmptyState
            illustration={<BoxIllustration color="yellow" icon="albums" />}
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
          >
            <Button icon="add" label={t('lists.createFirst')} onPress={() => setIsCreating(true)} />
          </EmptyState>
        </ScrollScreen>
      ) : (
        <Screen header={header}>
          <VirtualizedList
            data={lists}
            keyExtractor={(list) => list.id}
            renderItem={({ item }) => (
              <ListRow list={item} onOpen={openList} onOpenMenu={setMenuList} />
            )}
            ListHeaderComponent={allCardsRow}
            contentContainerStyle={padding}
          />
        </Screen>
      )}
      {isCreating && (
        <CreateListDialog
          onCreated={() => setIsCreating(false)}
          onClose={() => setIsCreating(false)}
        />
      )}
      {menuList && <ListMenu list={menuList} onClose={() => setMenuList(null)} />}
    </>
  );
}

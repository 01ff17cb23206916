import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListOption } from '@/components/lists/ListOption';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Section';
import { VirtualizedSheet } from '@/components/ui/Sheet';
import { RowGroup } from '@/components/ui/Surface';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ListSummary } from '@/domain/list/list';

/** Selected lists come first. With more lists than rows, the last row opens all of them. */
function getVisibleListIds(
  lists: ListSummary[],
  selectedIds: ReadonlySet<string>,
  maxRowCount: number,
): string[] {
  const listIds = lists.map((list) => list.id);
  if (listIds.length <= maxRowCount) return listIds;
  return [...new Set([...selectedIds, ...listIds])].slice(0, maxRowCount - 1);
}

interface ScopeSelectorProps {
  lists: ListSummary[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: Set<string>) => void;
}

export function ScopeSelector({ lists, selectedIds, onChange }: ScopeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const maxRowCount = useWindowLayout().isTablet ? 5 : 4;
  // Stored, so that a row does not move or disappear when it is deselected.
  const [visibleIds, setVisibleIds] = useState(() =>
    getVisibleListIds(lists, selectedIds, maxRowCount),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAllSelected = selectedIds.size === lists.length;

  function toggleList(listId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(listId)) nextIds.add(listId);
    onChange(nextIds);
  }

  function closeSheet(): void {
    setIsSheetOpen(false);
    setVisibleIds(getVisibleListIds(lists, selectedIds, maxRowCount));
  }

  function renderOption(list: ListSummary): ReactElement {
    return (
      <ListOption
        key={list.id}
        role="checkbox"
        name={list.name}
        counts={list}
        isSelected={selectedIds.has(list.id)}
        onPress={() => toggleList(list.id)}
      />
    );
  }

  return (
    <View>
      <SectionHeader title={t('tabs.Lists')}>
        <Button
          variant="link"
          label={isAllSelected ? t('common.deselectAll') : t('common.selectAll')}
          onPress={() => onChange(new Set(isAllSelected ? [] : lists.map((list) => list.id)))}
        />
      </SectionHeader>
      <RowGroup>
        {lists.filter((list) => visibleIds.includes(list.id)).map(renderOption)}
        {lists.length > visibleIds.length && (
          <Button
            variant="link"
            label={t('setup.moreLists', { count: lists.length, selectedCount: selectedIds.size })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <VirtualizedSheet
          title={t('home.scopeTitle')}
          items={lists}
          renderItem={renderOption}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

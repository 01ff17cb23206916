import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListMenu } from '@/components/lists/ListMenu';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { MenuRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { DividedRows } from '@/components/ui/Surface';
import { CARD_SORTS, type CardSort } from '@/domain/card/card';
import type { ListSummary } from '@/domain/list/list';

interface CardBoxMenuProps {
  title: string;
  /** Undefined when the Card box spans several lists. */
  list: ListSummary | undefined;
  sort: CardSort;
  onChangeSort: (sort: CardSort) => void;
  onSelectSeveral: () => void;
  onListDeleted: () => void;
  onClose: () => void;
}

export function CardBoxMenu(props: CardBoxMenuProps): ReactElement {
  const { title, sort, onChangeSort, onSelectSeveral, onListDeleted, onClose } = props;
  const { t } = useTranslation();
  // The menu keeps its list while that list is being deleted.
  const [list] = useState(props.list);
  const [isSorting, setIsSorting] = useState(false);

  function startSelection(): void {
    onClose();
    onSelectSeveral();
  }

  if (isSorting) {
    const options = CARD_SORTS.map((value) => ({ value, label: t(`cardBox.sorts.${value}`) }));
    return (
      <OptionSheet
        label={t('cardBox.sort')}
        options={options}
        value={sort}
        onChange={onChangeSort}
        onClose={onClose}
      />
    );
  }

  const rows = (
    <DividedRows>
      <MenuRow
        icon="checkbox-outline"
        title={t('cardActions.selectSeveral')}
        onPress={startSelection}
      />
      <MenuRow
        icon="swap-vertical"
        title={t('cardBox.sort')}
        value={t(`cardBox.sorts.${sort}`)}
        onPress={() => setIsSorting(true)}
      />
    </DividedRows>
  );

  return list ? (
    <ListMenu list={list} onDeleted={onListDeleted} onClose={onClose}>
      {rows}
    </ListMenu>
  ) : (
    <Sheet title={title} onClose={onClose}>
      {rows}
    </Sheet>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { DividedRows } from '@/components/ui/Surface';
import { useToast } from '@/contexts/ToastContext';
import type { CardType } from '@/domain/card/card';
import { getDueCount, getTotalCount } from '@/domain/card/color';
import type { ListSummary } from '@/domain/list/list';
import { MAX_WORKSHEET_CARDS } from '@/domain/worksheet/renderWorksheet';
import { useDeleteList, useListCardTypes, useShareList } from '@/hooks/useLists';
import { usePrintWorksheet } from '@/hooks/useWorksheet';

import { RenameListDialog } from './ListNameDialog';

interface ListMenuProps {
  list: ListSummary;
  onClose: () => void;
  onDeleted?: () => void;
  /** A row above the list's own actions. */
  children?: ReactNode;
}

export function ListMenu({ list, onClose, onDeleted, children }: ListMenuProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: cardTypes = [] } = useListCardTypes(list.id);
  const printWorksheet = usePrintWorksheet(list.name);
  const shareList = useShareList();
  const deleteList = useDeleteList();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const cardCount = getTotalCount(list);

  function handleDeleted(): void {
    showToast(t('lists.deleted'));
    onClose();
    onDeleted?.();
  }

  /** Batch import reads one type at a time, so a list with both types has two rows. */
  function renderShareRow(type: CardType): ReactElement {
    const suffix = cardTypes.length > 1 ? ` (${t(`cardTypes.${type}`)})` : '';
    return (
      <MenuRow
        key={type}
        icon="share-outline"
        title={t('lists.share') + suffix}
        description={t('lists.shareHint')}
        onPress={() => shareList.run({ listId: list.id, type, title: list.name + suffix }, onClose)}
      />
    );
  }

  if (dialog === 'rename') return <RenameListDialog list={list} onClose={onClose} />;
  if (dialog === 'delete') {
    return (
      <DeleteDialog
        title={t('lists.deleteTitle', { name: list.name })}
        message={
          cardCount > 0
            ? t('lists.deleteMessage', { count: cardCount })
            : t('lists.deleteEmptyMessage')
        }
        isRunning={deleteList.isRunning}
        onConfirm={() => deleteList.run(list.id, handleDeleted)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={list.name} subtitle={t('counts.cards', { count: cardCount })} onClose={onClose}>
      <DividedRows>
        {children}
        {getDueCount(list) > 0 && (
          <MenuRow
            icon="print-outline"
            title={t('worksheet.print')}
            description={t('worksheet.listHint')}
            onPress={() =>
              printWorksheet.run({ listIds: [list.id], size: MAX_WORKSHEET_CARDS }, onClose)
            }
          />
        )}
        {cardTypes.map(renderShareRow)}
        <MenuRow
          icon="create-outline"
          title={t('lists.rename')}
          onPress={() => setDialog('rename')}
        />
        <MenuRow
          icon="trash-outline"
          tint="red"
          title={t('lists.delete')}
          onPress={() => setDialog('delete')}
        />
      </DividedRows>
    </Sheet>
  );
}

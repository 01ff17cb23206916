import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/Row';
import { VirtualizedSheet } from '@/components/ui/Sheet';
import { useLists } from '@/hooks/useLists';

import { CreateListDialog } from './ListNameDialog';
import { ListOption } from './ListOption';

interface ListPickerProps {
  title: string;
  selectedListId: string | null;
  onSelect: (listId: string, name: string) => void;
  onClose: () => void;
}

/** Chooses an existing list or creates one. */
export function ListPicker({
  title,
  selectedListId,
  onSelect,
  onClose,
}: ListPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: lists = [] } = useLists();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <CreateListDialog onCreated={onSelect} onClose={onClose} />;
  return (
    <VirtualizedSheet
      title={title}
      items={lists}
      renderItem={(list) => (
        <ListOption
          name={list.name}
          counts={list}
          isSelected={list.id === selectedListId}
          onPress={() => onSelect(list.id, list.name)}
        />
      )}
      onClose={onClose}
    >
      <MenuRow
        icon="add"
        tint="green"
        title={t('lists.newList')}
        onPress={() => setIsCreating(true)}
      />
    </VirtualizedSheet>
  );
}

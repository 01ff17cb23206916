import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { useLists } from '@/hooks/useLists';
import type { TargetList } from '@/hooks/useTargetList';

import { CreateListDialog } from './ListNameDialog';
import { ListPicker } from './ListPicker';

export function TargetListButton({ target }: { target: TargetList }): ReactElement {
  const { t } = useTranslation();
  const { listId, isPickerOpen, openPicker, closePicker, selectList } = target;
  const name = useLists().data?.find((list) => list.id === listId)?.name ?? '';

  if (listId === null) {
    return (
      <>
        <Button
          variant="pill"
          color="primary"
          icon="add"
          label={t('lists.newList')}
          onPress={openPicker}
        />
        {isPickerOpen && <CreateListDialog onCreated={selectList} onClose={closePicker} />}
      </>
    );
  }

  return (
    <>
      <DropdownButton value={name} label={t('lists.pickerLabel', { name })} onPress={openPicker} />
      {isPickerOpen && (
        <ListPicker
          title={t('lists.choose')}
          selectedListId={listId}
          onSelect={selectList}
          onClose={closePicker}
        />
      )}
    </>
  );
}

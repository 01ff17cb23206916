import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { ListSummary } from '@/domain/list/list';
import { validateListName } from '@/domain/list/listName';
import { normalizeText } from '@/domain/text/normalizeText';
import { useCreateList, useLists, useRenameList } from '@/hooks/useLists';

interface ListNameDialogProps {
  title: string;
  submitLabel: string;
  currentName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

function ListNameDialog({
  title,
  submitLabel,
  currentName = '',
  onSubmit,
  onClose,
}: ListNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { data: lists = [] } = useLists();
  const [text, setText] = useState(currentName);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const name = normalizeText(text);
  const otherNames = lists.map((list) => list.name).filter((listName) => listName !== currentName);
  const error = validateListName(name, otherNames);

  function submitName(): void {
    setIsErrorVisible(error !== null);
    if (error === null) onSubmit(name);
  }

  return (
    <Dialog icon="albums" title={title} hasInput onClose={onClose}>
      <TextField
        autoFocus
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        defaultValue={text}
        error={isErrorVisible && error ? t(`lists.${error}`) : null}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <ButtonRow
        secondary={{ label: t('common.cancel'), onPress: onClose }}
        primary={{ label: submitLabel, onPress: submitName }}
      />
    </Dialog>
  );
}

interface CreateListDialogProps {
  onCreated: (listId: string, name: string) => void;
  onClose: () => void;
}

export function CreateListDialog({ onCreated, onClose }: CreateListDialogProps): ReactElement {
  const { t } = useTranslation();
  const createList = useCreateList();
  return (
    <ListNameDialog
      title={t('lists.newList')}
      submitLabel={t('lists.create')}
      onSubmit={(name) => createList.run(name, (listId) => onCreated(listId, name))}
      onClose={onClose}
    />
  );
}

interface RenameListDialogProps {
  list: ListSummary;
  onClose: () => void;
}

export function RenameListDialog({ list, onClose }: RenameListDialogProps): ReactElement {
  const { t } = useTranslation();
  const renameList = useRenameList(list.id);
  return (
    <ListNameDialog
      title={t('lists.rename')}
      submitLabel={t('common.save')}
      currentName={list.name}
      onSubmit={(name) => renameList.run(name, onClose)}
      onClose={onClose}
    />
  );
}

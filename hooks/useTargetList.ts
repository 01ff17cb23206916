import { useState } from 'react';

type ListCallback = (listId: string) => void;

export interface TargetList {
  /** Null while the app has no list. */
  listId: string | null;
  isPickerOpen: boolean;
  openPicker: () => void;
  closePicker: () => void;
  selectList: ListCallback;
  /** Calls `onReady` with the list, after the parent creates one if there is none. */
  requireList: (onReady: ListCallback) => void;
}

/** The list into which a form saves its cards. */
export function useTargetList(initialListId: string | null): TargetList {
  const [listId, setListId] = useState(initialListId);
  const [picker, setPicker] = useState<{ onReady?: ListCallback } | null>(null);

  return {
    listId,
    isPickerOpen: picker !== null,
    openPicker: () => setPicker({}),
    closePicker: () => setPicker(null),
    selectList(selectedListId) {
      setListId(selectedListId);
      setPicker(null);
      picker?.onReady?.(selectedListId);
    },
    requireList(onReady) {
      if (listId === null) setPicker({ onReady });
      else onReady(listId);
    },
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface CardSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts selection mode if necessary. */
  selectCards: (cardIds: string[]) => void;
  deselectCards: (cardIds: string[]) => void;
  toggleCard: (cardId: string) => void;
  endSelection: () => void;
}

/** Back ends selection mode before it leaves the screen. */
export function useCardSelection(isInitiallySelecting = false): CardSelection {
  const [selectedIds, setSelectedIds] = useState(isInitiallySelecting ? new Set<string>() : null);
  const endSelection = (): void => setSelectedIds(null);
  usePreventRemove(selectedIds !== null, endSelection);

  const toggleCard = useCallback((cardId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(cardId)) nextIds.add(cardId);
      return nextIds;
    });
  }, []);

  return {
    selectedIds,
    toggleCard,
    endSelection,
    selectCards: (cardIds) => setSelectedIds(new Set([...(selectedIds ?? []), ...cardIds])),
    deselectCards(cardIds) {
      const nextIds = new Set(selectedIds);
      for (const cardId of cardIds) nextIds.delete(cardId);
      setSelectedIds(nextIds);
    },
  };
}

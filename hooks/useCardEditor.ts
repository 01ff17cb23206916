import { useState } from 'react';

import type { CardContent } from '@/domain/card/card';
import { getDuplicateKey } from '@/domain/card/cardKeys';

import { type SaveRequest, useSaveCard } from './useCardActions';
import { type CardForm, useCardForm } from './useCardForm';
import { type TargetList, useTargetList } from './useTargetList';

/** `id` is null for a new card. */
export interface EditedCard extends CardContent {
  id: string | null;
  listId: string | null;
}

export interface DuplicatePrompt {
  saveAnyway: () => void;
  dismissPrompt: () => void;
}

export interface CardEditor {
  cardId: string | null;
  form: CardForm;
  target: TargetList;
  duplicatePrompt: DuplicatePrompt | null;
  /** Validates the form, asks for a list or about a duplicate if necessary, and saves. */
  submitCard: (onSaved: () => void) => void;
}

export function useCardEditor(card: EditedCard): CardEditor {
  const form = useCardForm(card);
  const target = useTargetList(card.listId);
  const saveCard = useSaveCard();
  const [duplicatePrompt, setDuplicatePrompt] = useState<DuplicatePrompt | null>(null);
  const dismissPrompt = (): void => setDuplicatePrompt(null);

  function sendRequest(request: SaveRequest, onSaved: () => void): void {
    saveCard.run(request, (result) => {
      if (result === 'duplicate') {
        const saveAnyway = (): void => sendRequest({ ...request, allowsDuplicate: true }, onSaved);
        setDuplicatePrompt({ saveAnyway, dismissPrompt });
      } else {
        dismissPrompt();
        onSaved();
      }
    });
  }

  function submitCard(onSaved: () => void): void {
    if (!form.validateFields()) return;
    const { content } = form;
    target.requireList((listId) => {
      // An edit of only the note does not repeat the question about an accepted duplicate.
      const isSameKey =
        listId === card.listId && getDuplicateKey(content) === getDuplicateKey(card);
      sendRequest({ id: card.id, listId, content, allowsDuplicate: isSameKey }, onSaved);
    });
  }

  return { cardId: card.id, form, target, duplicatePrompt, submitCard };
}

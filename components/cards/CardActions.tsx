// The actions that apply to one card and to a selection alike.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorPicker } from '@/components/colors/ColorPicker';
import { ListPicker } from '@/components/lists/ListPicker';
import { DeleteDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/contexts/ToastContext';
import type { CardColor } from '@/domain/card/color';
import { useDeleteCards, useMoveCardsToColor, useMoveCardsToList } from '@/hooks/useCardActions';

interface CardActionProps {
  cardIds: string[];
  onDone: () => void;
}

interface CardOverlayProps extends CardActionProps {
  onClose: () => void;
}

export function MoveToColorPicker({
  cardIds,
  color,
  onDone,
}: CardActionProps & { color: CardColor | null }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const moveCards = useMoveCardsToColor(cardIds);

  function moveToColor(newColor: CardColor): void {
    if (newColor === color) return;
    moveCards.run(newColor, () => {
      showToast(t('cardActions.moved', { count: cardIds.length, target: t(`colors.${newColor}`) }));
      onDone();
    });
  }

  return (
    <ColorPicker
      label={t('cardActions.moveToColor')}
      value={color}
      disabled={cardIds.length === 0 || moveCards.isRunning}
      onChange={moveToColor}
    />
  );
}

export function MoveToListPicker({
  cardIds,
  listId,
  onDone,
  onClose,
}: CardOverlayProps & { listId: string | null }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const moveCards = useMoveCardsToList(cardIds);

  function moveToList(newListId: string, target: string): void {
    if (newListId === listId) return onClose();
    moveCards.run(newListId, ({ duplicateCount }) => {
      showToast(
        duplicateCount > 0
          ? t('cardActions.movedWithDuplicates', { count: duplicateCount, target })
          : t('cardActions.moved', { count: cardIds.length, target }),
      );
      onDone();
    });
  }

  return (
    <ListPicker
      title={t('cardActions.moveToList')}
      selectedListId={listId}
      onSelect={moveToList}
      onClose={onClose}
    />
  );
}

export function DeleteCardsDialog({ cardIds, onDone, onClose }: CardOverlayProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const deleteCards = useDeleteCards();
  const count = cardIds.length;

  function handleDeleted(): void {
    showToast(t('cardActions.deleted', { count }));
    onDone();
  }

  return (
    <DeleteDialog
      title={t('cardActions.deleteTitle', { count })}
      message={t('cardActions.deleteMessage')}
      isRunning={deleteCards.isRunning}
      onConfirm={() => deleteCards.run(cardIds, handleDeleted)}
      onClose={onClose}
    />
  );
}

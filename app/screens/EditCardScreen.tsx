import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/app/navigation/DiscardDialog';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useExitGuard } from '@/app/navigation/useExitGuard';
import { StrokeOrderSection } from '@/components/answer-display/StrokeOrderSection';
import { CardEditorLayout } from '@/components/card-form/CardEditorLayout';
import { CardProgress } from '@/components/card-form/CardProgress';
import { DeleteCardsDialog } from '@/components/cards/CardActions';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { MenuRow } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/Surface';
import { useToast } from '@/contexts/ToastContext';
import { useMoveCardsToColor } from '@/hooks/useCardActions';
import { useCardEditor } from '@/hooks/useCardEditor';
import { type CardDetail, useCardDetail } from '@/hooks/useCards';

function EditCardForm({
  card,
  ratings,
  onExit,
}: CardDetail & { onExit: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const editor = useCardEditor(card);
  const { form, target } = editor;
  const guard = useExitGuard(
    form.hasChangedText || form.values.type !== card.type || target.listId !== card.listId,
  );
  const moveToColor = useMoveCardsToColor([card.id]);
  const [isDeleting, setIsDeleting] = useState(false);
  const exitScreen = (): void => guard.runWithoutPrompt(onExit);

  function saveCard(): void {
    editor.submitCard(() => {
      showToast(t('cardForm.saved'));
      exitScreen();
    });
  }

  function resetToRed(): void {
    moveToColor.run('red', () =>
      showToast(t('cardActions.moved', { count: 1, target: t('colors.red') })),
    );
  }

  return (
    <CardEditorLayout
      editor={editor}
      footer={<Button label={t('common.save')} onPress={saveCard} />}
      onSubmit={saveCard}
      onExit={onExit}
    >
      {form.values.type === 'zh' && <StrokeOrderSection answer={form.content.answer} />}
      <CardProgress card={card} ratings={ratings} />
      <RowGroup>
        {card.color !== 'red' && (
          <MenuRow
            icon="arrow-undo-outline"
            title={t('cardForm.resetToRed')}
            onPress={resetToRed}
          />
        )}
        <MenuRow
          icon="trash-outline"
          tint="red"
          title={t('cardActions.deleteCard')}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && (
        <DeleteCardsDialog
          cardIds={[card.id]}
          onDone={exitScreen}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardDialog guard={guard} />
    </CardEditorLayout>
  );
}

export function EditCardScreen({ navigation, route }: StackScreenProps<'EditCard'>): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useCardDetail(route.params.cardId);
  if (detailQuery.data) return <EditCardForm {...detailQuery.data} onExit={navigation.goBack} />;

  const header = (
    <StackHeader title={t('cardForm.editTitle')} exitKind="close" onExit={navigation.goBack} />
  );
  return <FallbackScreen header={header} query={detailQuery} />;
}

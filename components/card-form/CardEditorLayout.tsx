import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetListButton } from '@/components/lists/TargetListButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { StackHeader } from '@/components/ui/Header';
import { isAnswerInCue } from '@/domain/card/validateCard';
import type { CardEditor } from '@/hooks/useCardEditor';
import { useOtherAnswers } from '@/hooks/useCards';

import { CardFormFields } from './CardFormFields';
import { CardTypeControl } from './CardTypeControl';
import { ToneBar } from './ToneBar';

function useCueWarning({ cardId, form, target }: CardEditor): string | null {
  const { t } = useTranslation();
  const { type, cue, answer } = form.content;
  const { data: otherAnswers = [] } = useOtherAnswers({
    id: cardId,
    listId: target.listId,
    type,
    cue,
    answer,
  });
  if (isAnswerInCue(form.content)) return t('cardForm.answerInCue');
  if (answer === '' || otherAnswers.length === 0) return null;
  return t(`cardForm.ambiguousCue.${type}`, { answers: otherAnswers.join(t('common.separator')) });
}

interface CardEditorLayoutProps {
  editor: CardEditor;
  footer: ReactNode;
  onSubmit: () => void;
  onExit: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** The form that Add card and Edit card share. */
export function CardEditorLayout({
  editor,
  footer,
  onSubmit,
  onExit,
  children,
}: CardEditorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { form, target, duplicatePrompt } = editor;
  const cueWarning = useCueWarning(editor);
  const isNewCard = editor.cardId === null;

  const header = (
    <StackHeader
      title={isNewCard ? t('cardForm.addTitle') : t('cardForm.editTitle')}
      exitKind="close"
      onExit={onExit}
    >
      <TargetListButton target={target} />
    </StackHeader>
  );

  return (
    <FormScreen
      header={header}
      footer={footer}
      accessory={form.isPinyinActive && <ToneBar input={form.pinyinInput} />}
    >
      <CardTypeControl value={form.values.type} onChange={(type) => form.updateValues({ type })} />
      <CardFormFields
        form={form}
        autoFocus={isNewCard}
        cueWarning={cueWarning}
        onSubmit={onSubmit}
      />
      {children}
      {duplicatePrompt && (
        <ConfirmDialog
          icon="copy"
          tint="yellow"
          title={t('cardForm.duplicateTitle')}
          message={t('cardForm.duplicateMessage')}
          confirmLabel={t('cardForm.saveAnyway')}
          onConfirm={duplicatePrompt.saveAnyway}
          onClose={duplicatePrompt.dismissPrompt}
        />
      )}
    </FormScreen>
  );
}

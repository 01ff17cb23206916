import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/app/navigation/DiscardDialog';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useExitGuard } from '@/app/navigation/useExitGuard';
import { CardEditorLayout } from '@/components/card-form/CardEditorLayout';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackHeader } from '@/components/ui/Header';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { useToast } from '@/contexts/ToastContext';
import type { NewCardDefaults } from '@/domain/card/card';
import { useCardEditor } from '@/hooks/useCardEditor';
import { useNewCardDefaults } from '@/hooks/useCards';

interface AddCardFormProps {
  defaults: NewCardDefaults;
  onExit: () => void;
}

function AddCardForm({ defaults, onExit }: AddCardFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const editor = useCardEditor({ ...defaults, id: null, cue: '', answer: '', note: null });
  const { form } = editor;
  const guard = useExitGuard(form.hasChangedText);

  function saveCard(onSaved: () => void): void {
    // The form is empty after "Save and add next", so a further tap has nothing to save.
    if (form.clearCount > 0 && !form.hasChangedText) return onSaved();
    editor.submitCard(() => {
      showToast(t('cardForm.added', { answer: form.content.answer }));
      onSaved();
    });
  }

  const saveAndExit = (): void => saveCard(() => guard.runWithoutPrompt(onExit));
  const saveAndClear = (): void => saveCard(form.clearFields);

  const footer = (
    <ButtonRow
      secondary={{ label: t('common.save'), onPress: saveAndExit }}
      primary={{ label: t('cardForm.saveAndNext'), onPress: saveAndClear }}
    />
  );

  return (
    <CardEditorLayout editor={editor} footer={footer} onSubmit={saveAndClear} onExit={onExit}>
      <DiscardDialog guard={guard} />
    </CardEditorLayout>
  );
}

export function AddCardScreen({ navigation, route }: StackScreenProps<'AddCard'>): ReactElement {
  const { t } = useTranslation();
  const defaultsQuery = useNewCardDefaults(route.params.listIds);
  if (defaultsQuery.data)
    return <AddCardForm defaults={defaultsQuery.data} onExit={navigation.goBack} />;

  const header = (
    <StackHeader title={t('cardForm.addTitle')} exitKind="close" onExit={navigation.goBack} />
  );
  return <FallbackScreen header={header} query={defaultsQuery} />;
}

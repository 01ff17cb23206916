import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/app/navigation/DiscardDialog';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useExitGuard } from '@/app/navigation/useExitGuard';
import { BatchNotice } from '@/components/batch/BatchNotice';
import { BatchResultDialog } from '@/components/batch/BatchResultDialog';
import { BatchTextBox } from '@/components/batch/BatchTextBox';
import { PreviewList } from '@/components/batch/PreviewList';
import { RowEditor } from '@/components/batch/RowEditor';
import { CardTypeControl } from '@/components/card-form/CardTypeControl';
import { TargetListButton } from '@/components/lists/TargetListButton';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { KeyboardFooter } from '@/components/ui/KeyboardFooter';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { type BatchRow, countRows, type StatusCounts } from '@/domain/batch/batchRow';
import { keepInvalidLines } from '@/domain/batch/formatBatch';
import type { NewCardDefaults } from '@/domain/card/card';
import { useImportBatch } from '@/hooks/useBatch';
import { useBatchPreview } from '@/hooks/useBatchPreview';
import { useBatchText } from '@/hooks/useBatchText';
import { useNewCardDefaults } from '@/hooks/useCards';
import { useTargetList } from '@/hooks/useTargetList';

interface BatchFormProps extends Pick<StackScreenProps<'BatchImport'>, 'navigation'> {
  defaults: NewCardDefaults;
}

function BatchForm({ defaults, navigation }: BatchFormProps): ReactElement {
  const { t } = useTranslation();
  const target = useTargetList(defaults.listId);
  const [type, setType] = useState(defaults.type);
  const batchText = useBatchText();
  const preview = useBatchPreview(batchText.text, type, target.listId);
  const importBatch = useImportBatch();
  const hasText = batchText.text.trim() !== '';
  const guard = useExitGuard(hasText);
  const [editedRow, setEditedRow] = useState<BatchRow | null>(null);
  const [result, setResult] = useState<{ listId: string; counts: StatusCounts } | null>(null);

  function importLines(listId: string): void {
    if (!preview.isCurrent) return;
    importBatch.run({ listId, type, rows: preview.rows }, (rows) => {
      batchText.changeText(keepInvalidLines(batchText.text, rows));
      setResult({ listId, counts: countRows(rows) });
    });
  }

  function startPractice(listId: string): void {
    setResult(null);
    // The screen stays on the stack while it holds invalid lines.
    if (hasText) navigation.navigate('PracticeSetup', { listIds: [listId] });
    else navigation.replace('PracticeSetup', { listIds: [listId] });
  }

  const header = (
    <StackHeader title={t('batch.title')} onExit={navigation.goBack}>
      <TargetListButton target={target} />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <PreviewList rows={preview.rows} type={type} onEditRow={setEditedRow}>
        <CardTypeControl value={type} onChange={setType} />
        <BatchTextBox
          type={type}
          batchText={batchText}
          preview={preview}
          onEditRow={setEditedRow}
        />
        <BatchNotice type={type} preview={preview} onChangeType={setType} />
      </PreviewList>
      <KeyboardFooter>
        <Button
          label={t('batch.import')}
          disabled={countRows(preview.rows).valid === 0}
          isLoading={importBatch.isRunning}
          onPress={() => target.requireList(importLines)}
        />
      </KeyboardFooter>
      {editedRow && (
        <RowEditor
          row={editedRow}
          allRows={preview.rows}
          type={type}
          batchText={batchText}
          onClose={() => setEditedRow(null)}
        />
      )}
      {result && (
        <BatchResultDialog
          counts={result.counts}
          onStartPractice={() => startPractice(result.listId)}
          onExit={navigation.goBack}
          onClose={() => setResult(null)}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

export function BatchImportScreen({
  navigation,
  route,
}: StackScreenProps<'BatchImport'>): ReactElement {
  const { t } = useTranslation();
  const defaultsQuery = useNewCardDefaults(route.params.listIds);
  if (defaultsQuery.data)
    return <BatchForm defaults={defaultsQuery.data} navigation={navigation} />;

  const header = <StackHeader title={t('batch.title')} onExit={navigation.goBack} />;
  return <FallbackScreen header={header} query={defaultsQuery} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { needsPinyin } from '@/domain/batch/batchHints';
import type { BatchRow } from '@/domain/batch/batchRow';
import type { CardType } from '@/domain/card/card';
import type { BatchPreview } from '@/hooks/useBatchPreview';
import type { BatchText } from '@/hooks/useBatchText';

interface BatchTextBoxProps {
  type: CardType;
  batchText: BatchText;
  preview: BatchPreview;
  onEditRow: (row: BatchRow) => void;
}

export function BatchTextBox({
  type,
  batchText,
  preview,
  onEditRow,
}: BatchTextBoxProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isTablet } = useWindowLayout();
  const { text, undoText, refusal, changeText } = batchText;
  const { limitError, canAddSeparators, rows } = preview;
  const limitMessage = limitError && t('batch.tooManyLines', { count: limitError.lineCount });
  const rowWithoutPinyin = rows.find((row) => needsPinyin(row, type));

  return (
    <>
      <TextField
        multiline
        variant="card"
        label={t('batch.textLabel')}
        placeholder={t(`batch.examples.${type}`)}
        error={refusal ?? limitMessage}
        value={text}
        onChangeText={changeText}
        textAlignVertical="top"
        style={tw`py-3 text-[16px] ${isTablet ? 'h-56' : 'h-[156px]'}`}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="pill"
          icon="document-text-outline"
          label={t('batch.openFile')}
          onPress={batchText.openFile}
        />
        {canAddSeparators && (
          <Button
            variant="pill"
            icon="color-wand-outline"
            label={t('batch.addSeparators')}
            onPress={batchText.addSeparators}
          />
        )}
        {undoText !== undefined && (
          <Button
            variant="pill"
            icon="arrow-undo-outline"
            label={t('batch.undo')}
            onPress={() => changeText(undoText)}
          />
        )}
        {rowWithoutPinyin && (
          <Button
            variant="pill"
            color="primary"
            icon="text-outline"
            label={t('batch.addPinyin')}
            onPress={() => onEditRow(rowWithoutPinyin)}
          />
        )}
      </View>
    </>
  );
}

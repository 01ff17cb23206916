import { type ReactElement, useState } from 'react';

import { needsPinyin } from '@/domain/batch/batchHints';
import type { BatchRow } from '@/domain/batch/batchRow';
import { removeLine, replaceLine } from '@/domain/batch/formatBatch';
import type { CardType } from '@/domain/card/card';
import type { BatchText } from '@/hooks/useBatchText';

import { LineDialog } from './LineDialog';
import { PinyinDialog } from './PinyinDialog';

interface RowEditorProps {
  row: BatchRow;
  allRows: BatchRow[];
  type: CardType;
  batchText: BatchText;
  onClose: () => void;
}

/** Edits the line of `row`. If it lacks only Pinyin, the later rows that lack it follow. */
export function RowEditor({
  row,
  allRows,
  type,
  batchText,
  onClose,
}: RowEditorProps): ReactElement {
  const { text, changeText } = batchText;
  const [pinyinRows] = useState(() =>
    allRows.filter(
      (laterRow) => laterRow.lineNumber >= row.lineNumber && needsPinyin(laterRow, type),
    ),
  );

  function finishEdit(editedText: string): void {
    changeText(editedText);
    onClose();
  }

  return needsPinyin(row, type) ? (
    <PinyinDialog
      rows={pinyinRows}
      onSave={(lineNumber, content) => changeText(replaceLine(text, lineNumber, content))}
      onClose={onClose}
    />
  ) : (
    <LineDialog
      row={row}
      type={type}
      onSave={(content) => finishEdit(replaceLine(text, row.lineNumber, content))}
      onRemove={() => finishEdit(removeLine(text, row.lineNumber))}
      onClose={onClose}
    />
  );
}

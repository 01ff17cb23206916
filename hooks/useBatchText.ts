import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WordListFileError } from '@/domain/batch/decodeWordList';
import { insertSeparators } from '@/domain/batch/insertSeparators';
import { BatchLimitError, MAX_BATCH_TEXT_LENGTH } from '@/domain/batch/limits';

import { useOpenWordList, type WordListResult } from './useBatch';

interface BatchTextState {
  text: string;
  /** The text before Add separators or Open file, until the next edit. */
  undoText?: string;
  /** Why the last paste or file was refused. */
  refusal?: string;
}

export interface BatchText extends BatchTextState {
  changeText: (text: string) => void;
  addSeparators: () => void;
  openFile: () => void;
}

/** The content of the Batch import text box. */
export function useBatchText(): BatchText {
  const { t } = useTranslation();
  const openWordList = useOpenWordList();
  const [state, setState] = useState<BatchTextState>({ text: '' });

  function refuseInput(refusal: string): void {
    setState((currentState) => ({ ...currentState, refusal }));
  }

  function replaceText(text: string): void {
    setState((currentState) => ({ text, undoText: currentState.text || undefined }));
  }

  function handleFile(result: WordListResult): void {
    if (result instanceof WordListFileError) refuseInput(t(`batch.fileErrors.${result.reason}`));
    if (result instanceof BatchLimitError)
      refuseInput(t('batch.tooManyLines', { count: result.lineCount }));
    // The file goes above the typed lines, so that its header is still the first row.
    if (typeof result === 'string') replaceText([result, state.text].filter(Boolean).join('\n'));
  }

  return {
    ...state,
    changeText(text) {
      if (text.length > MAX_BATCH_TEXT_LENGTH) refuseInput(t('batch.tooMuchText'));
      else setState({ text });
    },
    addSeparators: () => replaceText(insertSeparators(state.text)),
    openFile: () => openWordList.run(undefined, handleFile),
  };
}

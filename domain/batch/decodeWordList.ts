import { insertSeparators } from './insertSeparators';
import { assertLineLimit, MAX_BATCH_TEXT_LENGTH } from './limits';
import { splitLines } from './lines';

export type WordListFileReason = 'tooLarge' | 'workbook' | 'document' | 'notUtf8' | 'empty';

export class WordListFileError extends Error {
  constructor(readonly reason: WordListFileReason) {
    super(`Unusable word list file: reason=${reason}`);
    this.name = 'WordListFileError';
  }
}

/** Refuses by name the formats that parents have most often, to give each its own remedy. */
export function assertTextFileName(fileName: string): void {
  if (/\.(?:xls[xmb]?|numbers|ods|et)$/i.test(fileName)) throw new WordListFileError('workbook');
  if (/\.(?:docx?|pdf|pages|rtf|wps|pptx?|html?|json|jpe?g|png|heic)$/i.test(fileName)) {
    throw new WordListFileError('document');
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new WordListFileError('notUtf8');
  }
}

/** Returns the file's text with separators. Throws `WordListFileError` or `BatchLimitError`. */
export function decodeWordList(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (text.trim() === '') throw new WordListFileError('empty');
  assertLineLimit(splitLines(text));
  if (text.length > MAX_BATCH_TEXT_LENGTH) throw new WordListFileError('tooLarge');
  return insertSeparators(text);
}

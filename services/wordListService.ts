import type { FileStore } from '@/adapters/adapters';
import { getListCards } from '@/db/cardQueryRepository';
import {
  assertTextFileName,
  decodeWordList,
  WordListFileError,
} from '@/domain/batch/decodeWordList';
import { formatCardsAsTsv } from '@/domain/batch/formatBatch';
import { MAX_BATCH_FILE_BYTES } from '@/domain/batch/limits';
import type { CardType } from '@/domain/card/card';
import { sanitizeFileName } from '@/domain/text/sanitizeFileName';

import type { ServiceContext } from './serviceContext';

export interface ShareRequest {
  listId: string;
  type: CardType;
  title: string;
}

/** Resolves with the text of the picked file, or with null when the user cancels. */
export async function openWordList(fileStore: FileStore): Promise<string | null> {
  const file = await fileStore.pickFile();
  if (file === null) return null;
  assertTextFileName(file.name);
  if (file.byteCount > MAX_BATCH_FILE_BYTES) throw new WordListFileError('tooLarge');
  return decodeWordList(await fileStore.readBytes(file));
}

export async function shareWordList(
  { database, fileStore }: ServiceContext,
  { listId, type, title }: ShareRequest,
): Promise<void> {
  const cards = await database.runQuery((reader) => getListCards(reader, listId, type));
  await fileStore.shareFile({
    name: `${sanitizeFileName(title)}.txt`,
    mimeType: 'text/plain',
    chunks: [formatCardsAsTsv(cards)],
  });
}

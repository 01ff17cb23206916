import { getCardsByIds, selectDueCards } from '@/db/cardQueryRepository';
import type { RoundRequest } from '@/domain/round/round';
import { renderWorksheet, type WorksheetLabels } from '@/domain/worksheet/renderWorksheet';

import type { ServiceContext } from './serviceContext';

/** Either the cards that a round would draw, or selected cards. */
export type WorksheetSource = RoundRequest | { cardIds: string[] };

export async function printWorksheet(
  { database, printer }: ServiceContext,
  source: WorksheetSource,
  labels: WorksheetLabels,
): Promise<void> {
  const cards = await database.runQuery((reader) =>
    'cardIds' in source ? getCardsByIds(reader, source.cardIds) : selectDueCards(reader, source),
  );
  await printer.printHtml(renderWorksheet(cards, labels, await printer.loadCardFontBase64()));
}

import { parseBatch } from '@/domain/batch/parseBatch';
import { CARD_SORTS } from '@/domain/card/card';
import { getActivityIntervals } from '@/domain/history/activity';
import { buildCard } from '@/test/builders';
import { createDevice } from '@/test/testDevice';

import { findStoredKeys } from './batchRepository';
import { hasDuplicate } from './cardLookupRepository';
import { getCardPage, selectDueCards } from './cardQueryRepository';
import type { Reader } from './database';
import { getActivity, getSessionPage } from './historyRepository';

const PAGE = { limit: 30, offset: 0 };

/** Returns the plan of the last statement that `runQuery` executes. */
async function explainQuery(runQuery: (reader: Reader) => Promise<unknown>): Promise<string> {
  const { database, databaseStore } = await createDevice();
  await database.runQuery(runQuery);
  const statement = databaseStore.statements.at(-1);
  const steps = await database.runQuery((reader) =>
    reader.selectRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${statement?.sql}`,
      statement?.parameters,
    ),
  );
  return steps.map((step) => step.detail).join('\n');
}

describe.each([
  ['all lists', [], /SEARCH Card USING INDEX \w+ \(color=\?\)/],
  ['one list', ['list-1'], /SEARCH Card USING INDEX \w+ \(listId=\? AND color=\?\)/],
])('in %s', (_, listIds, expectedStep) => {
  test('selection reads an index in order', async () => {
    const plan = await explainQuery((reader) => selectDueCards(reader, { listIds, size: 10 }));
    expect(plan).toMatch(expectedStep);
    expect(plan).not.toContain('TEMP B-TREE');
  });

  test.each(CARD_SORTS)('paging by %s reads an index in order', async (sort) => {
    const plan = await explainQuery((reader) =>
      getCardPage(reader, { listIds, color: 'red' }, sort, PAGE),
    );
    expect(plan).toMatch(expectedStep);
    expect(plan).not.toContain('TEMP B-TREE');
  });
});

test.each<[string, string, (reader: Reader) => Promise<unknown>]>([
  [
    'selection from several lists',
    '(listId=? AND color=?)',
    (reader) => selectDueCards(reader, { listIds: ['a', 'b'], size: 10 }),
  ],
  [
    'a duplicate look-up',
    '(listId=? AND duplicateKey=?)',
    (reader) => hasDuplicate(reader, buildCard()),
  ],
  [
    'a batch duplicate look-up',
    '(listId=? AND duplicateKey=?)',
    (reader) =>
      findStoredKeys(reader, { listId: 'a', type: 'zh', rows: parseBatch('shān|山', 'zh') }),
  ],
  [
    'Most missed',
    'INDEX MissedCard',
    (reader) => getCardPage(reader, { listIds: [], isMissed: true }, 'mostMissed', PAGE),
  ],
  ['History paging', 'INDEX SessionByStartTime', (reader) => getSessionPage(reader, PAGE)],
  [
    'the activity chart',
    '(ratedAt>? AND ratedAt<?)',
    (reader) => getActivity(reader, getActivityIntervals(new Date(0))),
  ],
])('%s searches by %s', async (_, expectedStep, runQuery) => {
  expect(await explainQuery(runQuery)).toContain(expectedStep);
});

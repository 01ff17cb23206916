import type { Card } from '@/domain/card/card';
import { buildCard, buildList } from '@/test/builders';
import { createDevice } from '@/test/testDevice';

import { getCardIds, selectDueCards } from './cardQueryRepository';

async function selectDueIds(cards: Card[], listIds: string[] = []): Promise<string[]> {
  const lists = ['list-1', 'list-2', 'list-3'].map((id) => buildList({ id, name: id }));
  const { database } = await createDevice({ lists, cards });
  const dueCards = await database.runQuery((reader) =>
    selectDueCards(reader, { listIds, size: 10 }),
  );
  return dueCards.map((card) => card.id);
}

describe('selectDueCards', () => {
  test('selects Red before Yellow, and never Green', async () => {
    const cards = [
      buildCard({ id: 'green', color: 'green' }),
      buildCard({ id: 'yellow', color: 'yellow' }),
      buildCard({ id: 'red', color: 'red', lastReviewedAt: '2027-01-08T00:00:00.000Z' }),
    ];
    expect(await selectDueIds(cards)).toEqual(['red', 'yellow']);
  });

  test('selects unreviewed cards first, then the oldest review', async () => {
    const cards = [
      buildCard({ id: 'recent', lastReviewedAt: '2027-01-07T00:00:00.000Z' }),
      buildCard({ id: 'old', lastReviewedAt: '2027-01-05T00:00:00.000Z' }),
      buildCard({ id: 'unreviewed' }),
    ];
    expect(await selectDueIds(cards)).toEqual(['unreviewed', 'old', 'recent']);
  });

  test('breaks ties by insertion order', async () => {
    expect(await selectDueIds(['b', 'c', 'a'].map((id) => buildCard({ id })))).toEqual([
      'b',
      'c',
      'a',
    ]);
  });

  test('selects only from the lists in scope', async () => {
    const cards = ['list-1', 'list-2', 'list-3'].map((id) => buildCard({ id, listId: id }));
    expect(await selectDueIds(cards, ['list-1', 'list-3'])).toEqual(['list-1', 'list-3']);
  });
});

test.each([
  ['putao', ['grape']],
  ['PU2 TAO', ['grape']],
  ['萄', ['grape']],
  ['lv', ['green']],
  ['lu', ['road', 'green']],
  ['%', ['percent']],
  ['_', []],
  ['tao葡', []],
])('a search for %j finds %j', async (searchText, expected) => {
  const { database } = await createDevice({
    cards: [
      buildCard({ id: 'grape', cue: 'pú tao', answer: '葡萄' }),
      buildCard({ id: 'green', cue: 'lǜ', answer: '绿' }),
      buildCard({ id: 'road', cue: 'lù', answer: '路' }),
      buildCard({ id: 'percent', cue: '100%', answer: '百分百' }),
    ],
  });
  expect(
    await database.runQuery((reader) => getCardIds(reader, { listIds: [], searchText }, 'newest')),
  ).toEqual(expected);
});

test.each([
  ['newest', ['b', 'c', 'a']],
  ['mostMissed', ['a', 'b', 'c']],
  ['leastRecentlyReviewed', ['c', 'a', 'b']],
] as const)('sorts by %s', async (sort, expected) => {
  const { database } = await createDevice({
    cards: [
      buildCard({ id: 'a', createdAt: '2027-01-01', redCount: 5, lastReviewedAt: '2027-01-06' }),
      buildCard({ id: 'b', createdAt: '2027-01-03', redCount: 2, lastReviewedAt: '2027-01-07' }),
      buildCard({ id: 'c', createdAt: '2027-01-02', redCount: 0, lastReviewedAt: '2027-01-05' }),
    ],
  });
  expect(await database.runQuery((reader) => getCardIds(reader, { listIds: [] }, sort))).toEqual(
    expected,
  );
});

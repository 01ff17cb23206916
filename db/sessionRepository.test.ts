import type { CardColor } from '@/domain/card/color';
import type { SessionItem } from '@/domain/round/session';
import { buildCard, buildCards, buildList, buildSession, buildSessionItem } from '@/test/builders';
import { NOW } from '@/test/fakes/createFakeAdapters';
import { createDevice, executeSql, readStoredData, type TestDevice } from '@/test/testDevice';

import {
  closeInterruptedSessions,
  correctRating,
  rateSessionItem,
  startSession,
} from './sessionRepository';

/** Each ID names one unrated item and its Red card. */
async function createRunningSession(...ids: string[]): Promise<TestDevice> {
  const buildItem = (id: string, order: number): SessionItem =>
    buildSessionItem({ id, cardId: id, order, toColor: null, ratedAt: null });
  const device = await createDevice({
    cards: ids.map((id) => buildCard({ id })),
    sessions: [buildSession({ startedAt: '2027-01-08T10:00:00.000Z' })],
    sessionItems: ids.map(buildItem),
  });
  await executeSql(device, `UPDATE Session SET status = 'in_progress', endedAt = NULL`);
  return device;
}

function rateItem(
  { database }: TestDevice,
  sessionItemId: string,
  color: CardColor,
): Promise<string | null> {
  return database.runTransaction((transaction) =>
    rateSessionItem(transaction, { sessionId: 'session-1', sessionItemId, color }),
  );
}

describe('startSession', () => {
  test('records the number and the lists of the drawn cards', async () => {
    const device = await createDevice({
      lists: [buildList(), buildList({ id: 'list-2', name: 'Empty' })],
      cards: buildCards(3, 'red'),
    });
    await device.database.runTransaction((transaction) =>
      startSession(transaction, { listIds: [], size: 10 }),
    );
    expect((await readStoredData(device)).sessions).toMatchObject([
      { plannedSize: 3, listIds: ['list-1'], listNameSnapshots: ['Week 3'] },
    ]);
  });

  test('shuffles the drawn cards', async () => {
    const { database } = await createDevice({ cards: buildCards(10, 'red') });
    const randomNumbers = [0.2, 0.1, 0.9];
    const round = await database.runTransaction((transaction) =>
      startSession(
        { ...transaction, getRandomNumber: () => randomNumbers.pop() ?? 0 },
        { listIds: [], size: 3 },
      ),
    );
    expect(round?.cards.map((card) => card.answer)).toEqual(['red-2', 'red-3', 'red-1']);
  });
});

describe('rateSessionItem', () => {
  test.each([
    ['red', 1],
    ['yellow', 0],
    ['green', 0],
  ] as const)('a %s rating updates the card and adds %d to redCount', async (color, redCount) => {
    const device = await createRunningSession('a');
    await rateItem(device, 'a', color);
    expect((await readStoredData(device)).cards).toMatchObject([
      { color, redCount, reviewCount: 1, lastReviewedAt: NOW },
    ]);
  });

  test('ignores a second rating of the same item', async () => {
    const device = await createRunningSession('a', 'b');
    await rateItem(device, 'a', 'yellow');
    await rateItem(device, 'a', 'green');
    expect((await readStoredData(device)).cards[0]).toMatchObject({
      color: 'yellow',
      reviewCount: 1,
    });
  });

  test('leaves the item of a deleted card unrated', async () => {
    const device = await createRunningSession('a');
    await executeSql(device, 'DELETE FROM Card');
    await rateItem(device, 'a', 'green');
    expect((await readStoredData(device)).sessionItems).toMatchObject([
      { answerSnapshot: '山', toColor: null },
    ]);
  });

  test('completes the session when only deleted cards remain', async () => {
    const device = await createRunningSession('a', 'b');
    await executeSql(device, `DELETE FROM Card WHERE id = 'b'`);
    await rateItem(device, 'a', 'green');
    expect((await readStoredData(device)).sessions).toMatchObject([
      { status: 'completed', endedAt: NOW },
    ]);
  });
});

describe('correctRating', () => {
  test.each([
    ['green', 'red', 1],
    ['red', 'green', 0],
    ['red', 'red', 1],
    ['green', 'yellow', 0],
  ] as const)(
    '%s corrected to %s leaves redCount %d and one review',
    async (rating, color, redCount) => {
      const device = await createRunningSession('a');
      await rateItem(device, 'a', rating);
      await device.database.runTransaction((transaction) => correctRating(transaction, 'a', color));
      expect(await readStoredData(device)).toMatchObject({
        cards: [{ color, redCount, reviewCount: 1 }],
        sessionItems: [{ toColor: color }],
      });
    },
  );
});

describe('closeInterruptedSessions', () => {
  test('ends a session at its last rating', async () => {
    const device = await createRunningSession('a', 'b');
    await rateItem(device, 'a', 'green');
    device.currentTime = '2027-02-01T00:00:00.000Z';
    await device.database.runTransaction(closeInterruptedSessions);
    expect((await readStoredData(device)).sessions).toMatchObject([
      { status: 'ended_early', endedAt: NOW },
    ]);
  });

  test('ends a session without ratings at its start', async () => {
    const device = await createRunningSession('a');
    await device.database.runTransaction(closeInterruptedSessions);
    expect((await readStoredData(device)).sessions).toMatchObject([
      { endedAt: '2027-01-08T10:00:00.000Z' },
    ]);
  });
});

import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { Adapters } from '@/adapters/adapters';
import { importBatch } from '@/db/batchRepository';
import type { Transaction } from '@/db/database';
import { createList } from '@/db/listRepository';
import { openDatabase } from '@/db/openDatabase';
import { quitSession, rateSessionItem, startSession } from '@/db/sessionRepository';
import { getSettings, updateSettings } from '@/db/settingsRepository';
import { parseBatch } from '@/domain/batch/parseBatch';
import { CARD_TYPES } from '@/domain/card/card';
import type { CardColor } from '@/domain/card/color';
import { getDeviceLanguage } from '@/lib/deviceLanguage';

import { createSeededRandom } from './createSeededRandom';
import { SAMPLE_LISTS, type SampleList } from './sampleLists';

/** The number of cards rated in each round of a day, from 24 days ago until today. */
const ROUNDS_BY_DAY = [
  [10],
  [10],
  [],
  [10],
  [10],
  [],
  [],
  [10],
  [10],
  [],
  [10],
  [7],
  [],
  [],
  [10],
  [10],
  [],
  [],
  [10],
  [],
  [10, 10],
  [10],
  [10],
  [10],
  [4, 10],
];

async function addList(transaction: Transaction, { name, cards }: SampleList): Promise<void> {
  const listId = await createList(transaction, name);
  for (const type of CARD_TYPES) {
    const rows = parseBatch(cards[type]?.replaceAll(', ', '\n') ?? '', type);
    await importBatch(transaction, { listId, type, rows });
  }
}

function pickRating(randomNumber: number): CardColor {
  if (randomNumber < 0.28) return 'red';
  return randomNumber < 0.62 ? 'yellow' : 'green';
}

async function playRound(transaction: Transaction, ratingCount: number): Promise<void> {
  const round = await startSession(transaction, { listIds: [], size: 10 });
  if (round === null) return;

  const { sessionId } = round;
  let { timestamp } = transaction;
  for (const { sessionItemId } of round.cards.slice(0, ratingCount)) {
    const writingTimeMs = 15_000 + transaction.getRandomNumber() * 25_000;
    timestamp = new Date(Date.parse(timestamp) + writingTimeMs).toISOString();
    const color = pickRating(transaction.getRandomNumber());
    await rateSessionItem({ ...transaction, timestamp }, { sessionId, sessionItemId, color });
  }
  await quitSession({ ...transaction, timestamp }, sessionId);
}

/** Replays a few weeks of use through the repositories, with backdated timestamps. */
async function replayHistory(transaction: Transaction): Promise<void> {
  function backdateTransaction(days: number, minutes: number): Transaction {
    const time = subMinutes(subDays(transaction.timestamp, days), minutes);
    return { ...transaction, timestamp: time.toISOString() };
  }

  for (const [dayIndex, ratingCounts] of ROUNDS_BY_DAY.entries()) {
    const ageInDays = ROUNDS_BY_DAY.length - 1 - dayIndex;
    const list = SAMPLE_LISTS.find((sampleList) => sampleList.ageInDays === ageInDays);
    if (list) await addList(backdateTransaction(ageInDays, 90), list);
    for (const [roundIndex, ratingCount] of ratingCounts.entries()) {
      await playRound(
        backdateTransaction(ageInDays, 30 + ageInDays * 2 - roundIndex * 9),
        ratingCount,
      );
    }
  }
  await updateSettings(transaction, {
    onboardingDone: true,
    uiLanguage: getDeviceLanguage(),
    lastExportedAt: backdateTransaction(6, 0).timestamp,
  });
}

/** Fills the database on its first run. Later runs keep what was changed. */
export async function seedSampleData(adapters: Adapters): Promise<void> {
  const database = await openDatabase({ ...adapters, getRandomNumber: createSeededRandom(7) });
  await database.runTransaction(async (transaction) => {
    const { onboardingDone } = await getSettings(transaction);
    if (!onboardingDone) await replayHistory(transaction);
  });
  await database.close();
}

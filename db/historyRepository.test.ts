import { getActivityIntervals } from '@/domain/history/activity';
import { buildList, buildSession, buildSessionItem } from '@/test/builders';
import { createDevice } from '@/test/testDevice';

import { getActivity, getRecentRatings, getSessionDetail } from './historyRepository';

async function countRatingsByDay(now: string, ratingTimes: string[]): Promise<number[]> {
  const sessionItems = ratingTimes.map((id) =>
    buildSessionItem({ id, toColor: 'red', ratedAt: new Date(id).toISOString() }),
  );
  const { database } = await createDevice({ sessions: [buildSession()], sessionItems });
  const days = await database.runQuery((reader) =>
    getActivity(reader, getActivityIntervals(new Date(now))),
  );
  return days.map((day) => day.red);
}

test('activity splits days at local midnight', async () => {
  const ratingTimes = [
    '2027-01-01T23:59-05:00',
    '2027-01-07T23:59-05:00',
    '2027-01-08T00:00-05:00',
  ];
  expect(await countRatingsByDay('2027-01-08T21:00-05:00', ratingTimes)).toEqual([
    0, 0, 0, 0, 0, 1, 1,
  ]);
});

test('activity keeps a 25-hour day whole', async () => {
  const ratingTimes = ['2026-11-01T00:10-04:00', '2026-11-01T23:50-05:00'];
  expect(await countRatingsByDay('2026-11-03T12:00-05:00', ratingTimes)).toEqual([
    0, 0, 0, 0, 2, 0, 0,
  ]);
});

test('activity does not extend a 23-hour day', async () => {
  const ratingTimes = ['2027-03-13T23:50-05:00', '2027-03-15T00:10-04:00'];
  expect(await countRatingsByDay('2027-03-15T12:00-04:00', ratingTimes)).toEqual([
    0, 0, 0, 0, 1, 0, 1,
  ]);
});

test('a list name is the snapshot, else the current name, else null', async () => {
  const { database } = await createDevice({
    lists: [buildList({ id: 'a', name: 'Renamed' }), buildList({ id: 'b', name: 'Current' })],
    sessions: [buildSession({ listIds: ['a', 'b', 'deleted'], listNameSnapshots: ['Snapshot'] })],
  });
  const session = await database.runQuery((reader) => getSessionDetail(reader, 'session-1'));
  expect(session?.listNames).toEqual(['Snapshot', 'Current', null]);
});

test('recent ratings are the last ten, newest first', async () => {
  const days = [10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20];
  const sessionItems = days.map((day) =>
    buildSessionItem({ id: `${day}`, ratedAt: `2026-12-${day}T12:00:00.000Z` }),
  );
  const { database } = await createDevice({ sessions: [buildSession()], sessionItems });
  const ratings = await database.runQuery((reader) => getRecentRatings(reader, 'card-1'));
  expect(ratings.map((rating) => rating.id).join()).toBe('20,19,18,17,16,15,14,13,12,11');
});

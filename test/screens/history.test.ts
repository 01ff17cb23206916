import { screen } from '@testing-library/react-native';

import { buildCard, buildSession, buildSessionItem } from '../builders';
import { launchApp } from '../launchApp';
import { readStoredData } from '../testDevice';
import { getTexts, openTab, pressButtons } from '../userActions';

test('sessions are grouped by local day, newest first', async () => {
  const startTimes = [
    '2027-01-05T20:00:00.000Z',
    '2027-01-09T00:10:00.000Z',
    '2027-01-08T14:00:00.000Z',
    '2027-01-08T04:00:00.000Z',
  ];
  await launchApp({
    sessions: startTimes.map((startedAt) => buildSession({ id: startedAt, startedAt })),
  });
  await openTab('History');
  expect(getTexts(/^(Today|Yesterday|Jan \d)$/)).toEqual(['Today', 'Yesterday', 'Jan 5']);
});

test('the detail lists an unrated card whose card was deleted', async () => {
  await launchApp({
    sessions: [buildSession()],
    sessionItems: [buildSessionItem({ toColor: null, ratedAt: null })],
  });
  await openTab('History');
  await pressButtons('Week 3');
  expect(screen.getByRole('group', { name: '山, shān, Red to Not rated' })).toBeOnTheScreen();
});

test('deleting a session changes no card', async () => {
  const cards = [buildCard({ color: 'yellow', reviewCount: 1 })];
  const device = await launchApp({
    cards,
    sessions: [buildSession()],
    sessionItems: [buildSessionItem()],
  });
  await openTab('History');

  await pressButtons('Week 3', 'Delete session', 'Delete');

  expect(screen.getByText('No sessions yet.')).toBeOnTheScreen();
  expect(await readStoredData(device)).toMatchObject({ cards, sessionItems: [] });
});

import { screen } from '@testing-library/react-native';

import { buildCard, buildCards, buildList } from '../builders';
import { launchApp, TABLET_SIZE } from '../launchApp';
import {
  fillCard,
  getButton,
  getTexts,
  pressButtons,
  pressControl,
  rateCards,
  startRound,
} from '../userActions';

const LISTS = [
  buildList({ id: 'list-1', name: 'Week 3' }),
  buildList({ id: 'list-2', name: 'Week 4' }),
];

test('the counts follow the chosen list', async () => {
  await launchApp({
    lists: LISTS,
    cards: [...buildCards(3, 'red'), buildCard({ listId: 'list-2' })],
  });
  await pressButtons('All lists');
  await pressControl('radio', 'Week 4');
  expect(getButton('Red 1')).toBeOnTheScreen();
});

test('a scope without cards has its own empty state', async () => {
  await launchApp({
    lists: LISTS,
    cards: [buildCard()],
    settings: { lastScopeListIds: ['list-2'] },
  });
  expect(screen.getByText('No cards here yet')).toBeOnTheScreen();
});

test('adding a card outside the scope adds its list to the scope', async () => {
  await launchApp({
    lists: LISTS,
    cards: [buildCard()],
    settings: { lastScopeListIds: ['list-1'] },
  });

  await pressButtons('Add cards', 'One card', 'Week 3');
  await pressControl('radio', 'Week 4');
  await fillCard('huā', '花');
  await pressButtons('Save');

  expect(getButton('Practice from: 2 lists')).toBeOnTheScreen();
});

test('the count of rounds today excludes a round without ratings', async () => {
  await launchApp({ cards: [buildCard()] });
  await startRound();
  await rateCards('Red');
  await pressButtons('Practice again', 'Quit', 'Quit round');
  expect(screen.getByText('1 round today')).toBeOnTheScreen();
});

test('Most missed shows the three highest counts in the scope', async () => {
  const cards = [2, 5, 1, 4].map((redCount) => buildCard({ id: `${redCount}`, redCount }));
  await launchApp({
    lists: LISTS,
    cards: [...cards, buildCard({ listId: 'list-2', redCount: 9 })],
    settings: { lastScopeListIds: ['list-1'] },
  });
  expect(getTexts(/^Missed/)).toEqual(['Missed 5×', 'Missed 4×', 'Missed 2×']);
});

test('sections without data are hidden', async () => {
  await launchApp({ cards: [buildCard()] }, TABLET_SIZE);
  expect(screen.queryByText(/Most missed|Last 7 days/)).toBeNull();
});

test('a tablet shows the last 7 days on Home', async () => {
  await launchApp({ cards: [buildCard()] }, TABLET_SIZE);
  await startRound();
  await rateCards('Green');
  await pressButtons('Home');
  expect(screen.getByRole('img', { name: 'Today: 0 Red, 0 Yellow, 1 Green' })).toBeOnTheScreen();
});

test('the export reminder stays until the parent confirms that the file was saved', async () => {
  await launchApp({ cards: [buildCard({ createdAt: '2026-12-01T12:00:00.000Z' })] });

  await pressButtons('Export backup', 'Not yet');
  expect(screen.getByText(/A backup keeps it safe/)).toBeOnTheScreen();

  await pressButtons('Export backup', 'Yes, I saved it');
  expect(screen.queryByText(/A backup keeps it safe/)).toBeNull();
});

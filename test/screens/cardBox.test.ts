import { screen, userEvent, within } from '@testing-library/react-native';

import { buildCard, buildCards, buildList } from '../builders';
import { flushUpdates, launchApp, TABLET_SIZE } from '../launchApp';
import { readStoredData } from '../testDevice';
import { fillField, getButton, getTexts, pressButtons, pressControl } from '../userActions';

test('the tab counts follow the search', async () => {
  await launchApp({
    cards: [buildCard(), buildCard({ id: 'grape', cue: 'pú tao', color: 'green' })],
  });
  await pressButtons('Red 1');
  await fillField('Search cue or answer', 'putao');
  expect(getTexts(/^(Red|Yellow|Green) \d/)).toEqual(['Red 0', 'Yellow 0', 'Green 1']);
});

test('a tablet shows every color in its own column', async () => {
  await launchApp({ cards: [...buildCards(1, 'red'), ...buildCards(1, 'green')] }, TABLET_SIZE);
  await pressButtons('Red 1');
  expect(within(screen.getByLabelText('Red 1')).getByText('red-1')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Green 1')).getByText('green-1')).toBeOnTheScreen();
});

test('a long press moves a card to a color without counting a review', async () => {
  const device = await launchApp({ cards: [buildCard({ color: 'green' })] });
  await pressButtons('Green 1');

  await userEvent.longPress(getButton('山'));
  await flushUpdates();
  await pressControl('radio', 'Move to Red');

  expect((await readStoredData(device)).cards).toMatchObject([
    { color: 'red', reviewCount: 0, redCount: 0, lastReviewedAt: null },
  ]);
});

test('a card moved to a list that has it already is kept and reported', async () => {
  await launchApp({
    lists: [buildList(), buildList({ id: 'list-2', name: 'Week 4' })],
    cards: [buildCard(), buildCard({ id: 'card-2', listId: 'list-2', color: 'green' })],
  });

  await pressButtons('Red 1', 'Options for 山', 'Move to list');
  await pressControl('radio', 'Week 4');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Moved to Week 4. 1 card is now a duplicate there.',
  );
  expect(getButton('山')).toBeOnTheScreen();
});

test('Select all moves 300 Green cards to Red in five taps from Home', async () => {
  await launchApp({ cards: buildCards(300, 'green') });
  await pressButtons(
    'Green 300',
    'Options for All cards',
    'Select several',
    'Select all',
    'Move to Red',
  );
  expect(screen.getByRole('tab', { name: 'Red 300' })).toBeOnTheScreen();
});

test('Select all selects only the matches of the search', async () => {
  await launchApp({ cards: buildCards(12, 'green') });
  await pressButtons('Move to Red');
  await fillField('Search cue or answer', 'green-1');
  await pressButtons('Select all');
  expect(screen.getByText('4 selected')).toBeOnTheScreen();
});

test('deleting a selection keeps the other cards', async () => {
  await launchApp({ cards: buildCards(3, 'red') });
  await pressButtons('Red 3', 'Options for red-1', 'Select several');
  await pressControl('checkbox', 'red-3');

  await pressButtons('Delete', 'Delete');

  expect(getTexts(/^red-/)).toEqual(['red-2']);
});

test('the rows follow the chosen sort order', async () => {
  await launchApp({
    cards: [
      buildCard({ id: 'a', answer: '难', redCount: 4 }),
      buildCard({ id: 'b', answer: '易' }),
    ],
  });
  await pressButtons('Red 2', 'Options for All cards', 'Sort cards');
  await pressControl('radio', 'Most missed');
  expect(getTexts(/[难易]/)).toEqual(['难', '易']);
});

test('a list of 50,000 cards loads only its first page', async () => {
  const { databaseStore } = await launchApp({
    cards: buildCards(50_000, 'red'),
    settings: { lastScopeListIds: ['list-1'] },
  });
  databaseStore.statements = [];

  await pressButtons('Red 50000');

  expect(getButton('red-50000')).toBeOnTheScreen();
  expect(databaseStore.statements).toMatchObject([{ parameters: ['list-1', 'red', 30, 0] }]);
});

import { screen } from '@testing-library/react-native';

import { buildCard, buildCards, buildList } from '../builders';
import { launchApp } from '../launchApp';
import { readStoredData } from '../testDevice';
import { fillField, getButton, getTexts, openTab, pressButtons } from '../userActions';

test('a new list appears first', async () => {
  await launchApp({ lists: [buildList({ name: 'Week 3' })] });
  await openTab('Lists');

  await pressButtons('New list');
  await fillField('List name', ' Week  4 ');
  await pressButtons('Create list');

  expect(getTexts(/^Week/)).toEqual(['Week 4', 'Week 3']);
});

test.each([
  ['Enter a name for the list.', ''],
  ['You already have a list with this name.', 'WEEK 3'],
  ['Use 40 characters or fewer.', '词'.repeat(41)],
])('a refused name stays in its field with "%s"', async (message, name) => {
  await launchApp({ lists: [buildList({ name: 'Week 3' })] });
  await openTab('Lists');

  await pressButtons('New list');
  await fillField('List name', name);
  await pressButtons('Create list');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('List name')).toHaveDisplayValue(name);
});

test('a list can be renamed to its own name in another case', async () => {
  await launchApp({ lists: [buildList({ name: 'week 3' })] });
  await openTab('Lists');

  await pressButtons('Options for week 3', 'Rename list');
  await fillField('List name', 'Week 3');
  await pressButtons('Save');

  expect(getButton('Week 3')).toBeOnTheScreen();
});

test('deleting a list names its card count, then removes its cards and its scope entry', async () => {
  const device = await launchApp({
    cards: buildCards(3, 'red'),
    settings: { lastScopeListIds: ['list-1'] },
  });

  await pressButtons('Red 3', 'Options for Week 3', 'Delete list');
  expect(screen.getByText(/Its 3 cards are deleted too/)).toBeOnTheScreen();
  await pressButtons('Delete');

  expect(screen.getByText('No cards yet')).toBeOnTheScreen();
  expect(await readStoredData(device)).toMatchObject({
    cards: [],
    settings: { lastScopeListIds: [] },
  });
});

test('a list with both types is shared one type at a time', async () => {
  const { fileStore } = await launchApp({ cards: [buildCard(), ...buildCards(1, 'red')] });
  await openTab('Lists');
  await pressButtons('Options for Week 3', 'Share list (Chinese)');
  expect(fileStore.sharedFiles).toMatchObject([
    { name: 'Week 3 (Chinese).txt', text: '\uFEFFshān\t山\r\n' },
  ]);
});

test('path characters in a list name do not reach the file name', async () => {
  const { fileStore } = await launchApp({
    lists: [buildList({ name: '../1/2 #听写?' })],
    cards: [buildCard()],
  });
  await openTab('Lists');
  await pressButtons(/^Options for/, 'Share list');
  expect(fileStore.sharedFiles).toMatchObject([{ name: '___1_2 _听写_.txt' }]);
});

test('a read error offers a retry', async () => {
  const { databaseStore } = await launchApp({ cards: [buildCard()] });
  databaseStore.shouldFail = () => true;
  await pressButtons('Red 1');

  databaseStore.shouldFail = () => false;
  await pressButtons('Try again');

  expect(getButton('山')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildList } from '../builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { launchApp, renderApp, restartApp } from '../launchApp';
import {
  fillCard,
  fillField,
  getButton,
  openTab,
  pasteBatch,
  pressButtons,
  pressControl,
} from '../userActions';

test('1. the language chosen at first launch is kept, and is not asked for again', async () => {
  const adapters = createFakeAdapters();
  await renderApp(adapters);

  await pressControl('radio', '简体中文');
  await pressButtons('继续');
  expect(screen.getByText('还没有卡片')).toBeOnTheScreen();

  await restartApp(adapters);
  expect(screen.getByText('还没有卡片')).toBeOnTheScreen();
  expect(screen.queryByText('简体中文')).toBeNull();
});

test('2. a new card starts in Red', async () => {
  await launchApp();

  await pressButtons('Add cards', 'One card', 'New list');
  await fillField('List name', 'Week 3');
  await pressButtons('Create list');
  await fillCard('shān', '山');
  await pressButtons('Save', 'Red 1');

  expect(screen.getByRole('tab', { name: 'Red 1' })).toBeSelected();
  expect(getButton('山, shān, New')).toBeOnTheScreen();
});

test('3. batch import reports added, duplicate and invalid lines', async () => {
  await launchApp({ lists: [buildList({ name: 'Week 3' })] });
  await openTab('Lists');
  await pressButtons('Week 3');

  await pasteBatch('shān|山\nshuǐ|水\nhuǒ\t火\nmù 木\nshān|山');
  await pressButtons('Import valid lines');

  expect(screen.getByRole('group', { name: 'Added 3' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Duplicate 1' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Invalid 1' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildBackup, buildCard, buildCards, type Seed } from '../builders';
import { launchApp } from '../launchApp';
import { dumpTables, type TestDevice } from '../testDevice';
import {
  fillField,
  getButton,
  openTab,
  pressButtons,
  pressControl,
  startRound,
} from '../userActions';

async function openSettings(seed: Seed = { cards: [buildCard()] }): Promise<TestDevice> {
  const device = await launchApp(seed);
  await openTab('Settings');
  return device;
}

test('the language applies at once', async () => {
  await openSettings();
  await pressButtons('Language');
  await pressControl('radio', '简体中文');
  expect(getButton('导出备份')).toBeOnTheScreen();
});

test('the appearance applies at once', async () => {
  await openSettings();
  await pressButtons('Appearance');
  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F0F2F1' });
});

test('the round size is the default of the next round', async () => {
  await openSettings({ cards: buildCards(12, 'red') });
  await pressButtons('Fewer', 'Fewer');
  await openTab('Home');
  await startRound();
  expect(screen.getByText('1 / 8')).toBeOnTheScreen();
});

test.each([
  [1, 'Fewer'],
  [50, 'More'],
])('at a round size of %d, %s is disabled', async (roundSize, name) => {
  await openSettings({ settings: { roundSize } });
  expect(getButton(name)).toBeDisabled();
});

test.each([
  ['delete', false],
  ['删除', false],
  ['del', true],
])('after typing %j, Delete all data has disabled=%s', async (text, disabled) => {
  await openSettings();
  await pressButtons('Delete all data');
  await fillField('Type DELETE to confirm', text);
  expect(screen.getByRole('button', { name: 'Delete all data', disabled })).toBeOnTheScreen();
});

test('a failed export shows a message and does not ask whether the file was saved', async () => {
  const { fileStore } = await openSettings();
  fileStore.isFull = true;
  await pressButtons('Export backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/Could not share the file/);
  expect(screen.queryByText('Did you save the file?')).toBeNull();
});

test('cancelling the picker stays in Settings', async () => {
  await openSettings();
  await pressButtons('Import backup');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  [
    'It is incomplete, or it is not a JSON file.',
    JSON.stringify(buildBackup()).slice(0, -20),
    undefined,
  ],
  [
    'It was not made by Moxie Cards.',
    JSON.stringify({ ...buildBackup(), format: 'other' }),
    undefined,
  ],
  [
    'It is backup version 2. Update the app to import it.',
    JSON.stringify({ ...buildBackup(), version: 2 }),
    undefined,
  ],
  ['It is larger than 100 MB.', JSON.stringify(buildBackup()), 100 * 1024 * 1024 + 1],
])('a backup is refused with "%s"', async (message, text, byteCount) => {
  const device = await openSettings();
  const originalTables = await dumpTables(device);
  device.fileStore.setPickedFile('backup.json', text, byteCount);

  await pressButtons('Import backup');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await dumpTables(device)).toEqual(originalTables);
});

test('the counts of the file appear beside those of the device', async () => {
  const { fileStore } = await openSettings();
  fileStore.setPickedFile(
    'backup.json',
    JSON.stringify(buildBackup({ cards: buildCards(3, 'red') })),
  );
  await pressButtons('Import backup');
  expect(
    screen.getByRole('group', { name: 'Cards: In this file 3, On this device 1' }),
  ).toBeOnTheScreen();
});

test('Merge reports added, skipped and dropped cards', async () => {
  const { fileStore } = await openSettings();
  const cards = [
    buildCard(),
    ...buildCards(2, 'red'),
    buildCard({ id: 'orphan', listId: 'unknown' }),
  ];
  fileStore.setPickedFile('backup.json', JSON.stringify(buildBackup({ cards })));

  await pressButtons('Import backup', 'Merge');

  expect(screen.getByRole('group', { name: 'Cards: Added 2, Skipped 1' })).toBeOnTheScreen();
  expect(screen.getByText('Dropped 1 card without a list.')).toBeOnTheScreen();
});

test('the data from before a Replace can be restored', async () => {
  const { fileStore } = await openSettings({ cards: buildCards(4, 'yellow') });
  fileStore.setPickedFile('backup.json', JSON.stringify(buildBackup()));
  await pressButtons('Import backup');
  await pressControl('radio', 'Replace all data');
  await pressButtons('Replace all data', 'Done');

  await openTab('Settings');
  await pressButtons('Restore data from before the last import', 'Replace all data', 'Done');

  expect(getButton('Yellow 4')).toBeOnTheScreen();
});

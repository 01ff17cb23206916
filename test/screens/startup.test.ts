import { screen } from '@testing-library/react-native';

import { buildBackup, buildCard, buildCards } from '../builders';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';
import { launchApp, renderApp, restartApp } from '../launchApp';
import { createDevice, executeSql } from '../testDevice';
import { getButton, openTab, pressButtons, rateCards, startRound } from '../userActions';

const DAMAGED_BYTES = new Uint8Array(4096).fill(1);

async function launchWithDamagedDatabase(): Promise<FakeAdapters> {
  const adapters = createFakeAdapters();
  await adapters.databaseStore.writeFile('study.db', DAMAGED_BYTES);
  adapters.fileStore.setPickedFile(
    'backup.json',
    JSON.stringify(buildBackup({ cards: [buildCard()] })),
  );
  await renderApp(adapters);
  return adapters;
}

test('the language is preselected from the device locale', async () => {
  await renderApp(createFakeAdapters(), { languageCode: 'zh' });
  expect(screen.getByRole('radio', { name: '简体中文' })).toBeChecked();
});

test('a round interrupted by a kill is ended early at the next launch', async () => {
  const device = await launchApp({ cards: buildCards(3, 'red') });
  await startRound();
  await rateCards('Green');

  await restartApp(device);
  await openTab('History');

  expect(getButton(/1 of 3 cards, .*Ended early$/)).toBeOnTheScreen();
});

test('a failed write at launch does not block reading', async () => {
  const device = await createDevice({ cards: [buildCard()] });
  device.databaseStore.shouldFail = (sql) => sql.startsWith('BEGIN');
  await renderApp(device);
  expect(getButton('Red 1')).toBeOnTheScreen();
});

test('a newer schema asks for an update', async () => {
  const device = await createDevice();
  await executeSql(device, 'PRAGMA user_version = 99');
  await renderApp(device);
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});

test('the database error screen uses the cached language', async () => {
  const device = await launchApp({ settings: { uiLanguage: 'zh-Hans' } });
  await device.databaseStore.writeFile('study.db', DAMAGED_BYTES);
  await restartApp(device);
  expect(screen.getByText('卡片数据打不开')).toBeOnTheScreen();
});

test('Try again opens the database after a temporary failure', async () => {
  const device = await createDevice({ cards: [buildCard()] });
  device.databaseStore.shouldFail = () => true;
  await renderApp(device);

  device.databaseStore.shouldFail = () => false;
  await pressButtons('Try again');

  expect(getButton('Red 1')).toBeOnTheScreen();
});

test('a backup replaces a damaged database, which is kept under another name', async () => {
  const { databaseStore } = await launchWithDamagedDatabase();

  await pressButtons('Import backup', 'Restore backup');

  expect(getButton('Red 1')).toBeOnTheScreen();
  expect(await databaseStore.listFileNames()).toEqual(['damaged-1799454600000.db', 'study.db']);
});

test('a failed recovery does not replace the damaged database with an empty one', async () => {
  const adapters = await launchWithDamagedDatabase();
  adapters.databaseStore.shouldFail = (sql) => sql.startsWith('INSERT INTO Card');

  await pressButtons('Import backup', 'Restore backup');
  await restartApp(adapters);

  expect(screen.getByText('Could not open your cards')).toBeOnTheScreen();
});

test('a render error shows the crash screen, from which the app restarts', async () => {
  const device = await launchApp({ cards: [buildCard()] });
  jest.mocked(console.error).mockImplementation();
  const clockSpy = jest.spyOn(device, 'getCurrentTime').mockImplementation(() => {
    throw new Error('Injected failure');
  });

  await openTab('History');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  clockSpy.mockRestore();
  await pressButtons('Try again');
  expect(getButton('Red 1')).toBeOnTheScreen();
});

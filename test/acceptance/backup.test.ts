import { screen } from '@testing-library/react-native';

import { buildCard, buildCards, buildSession, buildSessionItem } from '../builders';
import { launchApp } from '../launchApp';
import { dumpTables, readStoredData } from '../testDevice';
import { fillField, openTab, pressButtons, pressControl } from '../userActions';

test('11. export, Delete all data and Replace restore the original data', async () => {
  const device = await launchApp({
    cards: [buildCard({ color: 'yellow', note: 'mountain' }), ...buildCards(2, 'green')],
    sessions: [buildSession()],
    sessionItems: [buildSessionItem()],
  });
  const originalTables = await dumpTables(device);
  await openTab('Settings');

  await pressButtons('Export backup', 'Not yet');
  device.fileStore.setPickedFile('backup.json', device.fileStore.sharedFiles[0]?.text ?? '');
  await pressButtons('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButtons('Delete all data');
  expect(await readStoredData(device)).toMatchObject({ lists: [], cards: [], sessions: [] });
  await pressButtons('Import backup');
  await pressControl('radio', 'Replace all data');
  await pressButtons('Replace all data');

  expect(await dumpTables(device)).toEqual(originalTables);
});

test('12. a file that is not JSON is refused and changes nothing', async () => {
  const device = await launchApp({ cards: [buildCard()] });
  const originalTables = await dumpTables(device);
  device.fileStore.setPickedFile('notes.txt', 'Buy pencils');

  await openTab('Settings');
  await pressButtons('Import backup');

  expect(screen.getByText('This file is not a valid backup')).toBeOnTheScreen();
  expect(await dumpTables(device)).toEqual(originalTables);
});

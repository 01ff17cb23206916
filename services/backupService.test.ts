import { parseBackup } from '@/domain/backup/parseBackup';
import {
  buildBackup,
  buildCard,
  buildCards,
  buildList,
  buildSession,
  buildSessionItem,
} from '@/test/builders';
import { createDevice, readStoredData, type TestDevice } from '@/test/testDevice';

import { deleteAllData, exportBackup, importBackup } from './backupService';

function getSnapshotCardIds({ fileStore }: TestDevice): string[] {
  return parseBackup(fileStore.documents.get('snapshot.json') ?? '').cards.map((card) => card.id);
}

describe('export', () => {
  test('names the file after the local date', async () => {
    const device = await createDevice();
    device.currentTime = '2027-01-08T23:30:00-05:00';
    await exportBackup(device);
    expect(device.fileStore.sharedFiles).toMatchObject([{ name: 'moxie-cards-2027-01-08.json' }]);
  });

  test('keeps insertion order across chunks', async () => {
    const cards = buildCards(5001, 'red');
    const device = await createDevice({ cards });
    await exportBackup(device);
    const backup = parseBackup(device.fileStore.sharedFiles[0]?.text ?? '');
    expect(backup.cards.map((card) => card.id)).toEqual(cards.map((card) => card.id));
  });
});

describe('Merge', () => {
  test('keeps the stored record for a known ID', async () => {
    const device = await createDevice({ cards: [buildCard({ id: 'known', color: 'green' })] });
    await importBackup(
      device,
      buildBackup({ cards: [buildCard({ id: 'known', color: 'red' }), buildCard({ id: 'new' })] }),
      'merge',
    );
    expect((await readStoredData(device)).cards).toMatchObject([
      { id: 'known', color: 'green' },
      { id: 'new' },
    ]);
  });

  test('keeps the stored settings', async () => {
    const device = await createDevice({ settings: { roundSize: 7 } });
    await importBackup(device, buildBackup({ settings: { roundSize: 20 } }), 'merge');
    expect((await readStoredData(device)).settings.roundSize).toBe(7);
  });

  test('renames a list whose name is taken', async () => {
    const device = await createDevice({ lists: [buildList({ id: 'a', name: 'week 3' })] });
    await importBackup(
      device,
      buildBackup({ lists: [buildList({ id: 'b', name: 'Week 3' })] }),
      'merge',
    );
    expect((await readStoredData(device)).lists).toMatchObject([
      { name: 'week 3' },
      { name: 'Week 3 (2)' },
    ]);
  });

  test('adds no item to a known session', async () => {
    const device = await createDevice({ sessions: [buildSession()] });
    await importBackup(
      device,
      buildBackup({ sessions: [buildSession()], sessionItems: [buildSessionItem()] }),
      'merge',
    );
    expect((await readStoredData(device)).sessionItems).toEqual([]);
  });
});

test.each([
  ['merge', 0],
  ['replace', 1],
] as const)(
  '%s drops %d cards whose list is only on the device',
  async (mode, droppedCardCount) => {
    const device = await createDevice({ lists: [buildList({ id: 'list-1' })] });
    const backup = buildBackup({ lists: [], cards: [buildCard({ listId: 'list-1' })] });
    expect(await importBackup(device, backup, mode)).toMatchObject({ droppedCardCount });
  },
);

test('an import drops and counts items without a session', async () => {
  const backup = buildBackup({ sessionItems: [buildSessionItem()] });
  expect(await importBackup(await createDevice(), backup, 'merge')).toMatchObject({
    droppedItemCount: 1,
  });
});

test('an import closes a session that is in progress', async () => {
  const device = await createDevice();
  await importBackup(
    device,
    buildBackup({ sessions: [buildSession({ status: 'in_progress' })] }),
    'merge',
  );
  expect((await readStoredData(device)).sessions).toMatchObject([{ status: 'ended_early' }]);
});

describe('Replace', () => {
  const backup = buildBackup({ cards: [buildCard({ id: 'imported' })] });

  test('restores the settings, with onboarding done and unknown lists out of the scope', async () => {
    const device = await createDevice();
    await importBackup(
      device,
      buildBackup({
        settings: { roundSize: 20, onboardingDone: false, lastScopeListIds: ['deleted'] },
      }),
      'replace',
    );
    expect((await readStoredData(device)).settings).toMatchObject({
      roundSize: 20,
      onboardingDone: true,
      lastScopeListIds: [],
    });
  });

  test('writes no snapshot of an empty device', async () => {
    const device = await createDevice();
    await importBackup(device, backup, 'replace');
    expect(device.fileStore.documents.size).toBe(0);
  });

  test('replaces nothing when the snapshot cannot be written', async () => {
    const device = await createDevice({ cards: [buildCard({ id: 'original' })] });
    device.fileStore.isFull = true;
    await expect(importBackup(device, backup, 'replace')).rejects.toThrow('No free space');
    expect((await readStoredData(device)).cards).toMatchObject([{ id: 'original' }]);
  });

  test('keeps the previous snapshot when the commit fails', async () => {
    const device = await createDevice({ cards: [buildCard({ id: 'original' })] });
    await importBackup(device, backup, 'replace');
    device.databaseStore.shouldFail = (sql) => sql === 'COMMIT';
    await expect(importBackup(device, buildBackup(), 'replace')).rejects.toThrow(
      'Injected failure',
    );
    expect(getSnapshotCardIds(device)).toEqual(['original']);
  });
});

describe('Delete all data', () => {
  test('keeps only the language and the onboarding flag', async () => {
    const device = await createDevice({
      settings: { uiLanguage: 'zh-Hans', roundSize: 20, appearance: 'dark' },
    });
    await deleteAllData(device);
    expect((await readStoredData(device)).settings).toMatchObject({
      uiLanguage: 'zh-Hans',
      onboardingDone: true,
      roundSize: 10,
      appearance: 'system',
    });
  });

  test('deletes the snapshot, cached backups and damaged databases', async () => {
    const device = await createDevice({ cards: [buildCard()] });
    await exportBackup(device);
    await importBackup(device, buildBackup(), 'replace');
    await device.databaseStore.writeFile('damaged-1.db');

    await deleteAllData(device);

    expect(device.fileStore.documents.size).toBe(0);
    expect(device.fileStore.sharedFiles).toEqual([]);
    expect(await device.databaseStore.listFileNames()).toEqual(['study.db']);
  });
});

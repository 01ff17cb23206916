import { createDevice } from '@/test/testDevice';

import { createList, getListSummaries } from './listRepository';

test('a failing transaction does not affect an overlapping one', async () => {
  const { database } = await createDevice();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await createList(transaction, 'Rolled back');
      throw new Error('Injected failure');
    }),
    database.runTransaction((transaction) => createList(transaction, 'Committed')),
  ]);

  expect(await database.runQuery(getListSummaries)).toMatchObject([{ name: 'Committed' }]);
});

test('the original error is kept when SQLite has already rolled back', async () => {
  const { database } = await createDevice();

  const result = database.runTransaction(async (transaction) => {
    await transaction.executeScript('ROLLBACK');
    throw new Error('Original error');
  });

  await expect(result).rejects.toThrow('Original error');
});

import { buildList } from '@/test/builders';

import { expect, test } from './support/fixtures';

const TEXT_BOX_NAME = /^One card a line/;

test.beforeEach(async ({ app }) => {
  await app.launchSeeded({ lists: [buildList()] });
  await app.openAddCards('batch.title');
});

test('a list pasted from a class chat becomes cards to practice', async ({ app }) => {
  await app.fillField(TEXT_BOX_NAME, '1. pear 梨\n2. sit down 坐下\n3. kite：风筝');
  await app.pressButton('Add separators');
  await app.pressButton('Switch to English');
  await app.pressButton('Import valid lines');
  await app.pressButton('Start practice');

  await expect(app.getText('This round has 3 Red cards.')).toBeVisible();
});

test('a CSV file saved by a spreadsheet is read at once', async ({ app }) => {
  await app.pickFile('Open file', {
    name: 'words.csv',
    content: '\uFEFF序号,词语,拼音\r\n1,花园,huā yuán\r\n',
  });

  await expect(app.getControl('button', 'Line 2, huā yuán, 花园, Valid')).toBeVisible();
});

test('a shared list opens as the same cards', async ({ app }) => {
  await app.fillField(TEXT_BOX_NAME, 'huā|花|flower\ncǎo|草');
  await app.pressButton('Import valid lines');
  await app.closeOverlay('Done');
  await app.openTab('Lists');
  await app.pressButton('Options for Week 3');
  const sharedFile = await app.downloadFile('Share list');

  await app.openTab('Home');
  await app.openAddCards('batch.title');
  await app.pickFile('Open file', sharedFile);

  await expect(app.getText('2 duplicate')).toBeVisible();
});

test('a double click on Import does not dismiss the result', async ({ app }) => {
  await app.fillField(TEXT_BOX_NAME, 'huā|花');

  await app.getControl('button', 'Import valid lines').dblclick({ delay: 60 });

  await app.closeOverlay('Done');
  await app.expectHomeCounts({ red: 1, yellow: 0, green: 0 });
});

test('501 lines are refused', async ({ app, page }) => {
  await app.fillField(TEXT_BOX_NAME, 'huā|花\n'.repeat(501));

  await expect(page.getByRole('alert')).toContainText('501 lines, and the limit is 500');
  await expect(app.getControl('button', 'Import valid lines')).toBeDisabled();
});

test('a file with one line of 1 MB is refused and does not enter the box', async ({
  app,
  page,
}) => {
  await app.pickFile('Open file', { name: 'words.txt', content: 'huā 花 '.repeat(115_000) });

  await expect(page.getByRole('alert')).toContainText('too large for a word list');
  await expect(app.getControl('textbox', TEXT_BOX_NAME)).toBeEmpty();
});

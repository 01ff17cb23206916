import type { AppDriver, TestFile } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function exportBackup(app: AppDriver): Promise<TestFile> {
  await app.openTab('Settings');
  const file = await app.downloadFile('Export backup');
  await app.closeOverlay('Not yet');
  return file;
}

function parseWithoutExportTime({ content }: TestFile): object {
  return { ...(JSON.parse(content.toString()) as object), exportedAt: null };
}

test('weeks of data make the round trip through a file', async ({ app, page }) => {
  await app.launchSample();
  const originalFile = await exportBackup(app);

  await app.pressButton('Delete all data');
  await app.fillField('Type DELETE to confirm', 'delete');
  await app.closeOverlay('Delete all data');
  await app.openTab('Home');
  await expect(app.getText('No cards yet')).toBeVisible();

  await app.pickFile('Import backup', originalFile);
  await app.pressButton('Replace all data');
  await expect(app.getControl('group', 'Cards: Added 71, Skipped 0')).toBeVisible();
  await page.reload();

  expect(parseWithoutExportTime(await exportBackup(app))).toEqual(
    parseWithoutExportTime(originalFile),
  );
});

import { buildCard } from '@/test/builders';

import type { Tour } from './tour';

export const tourBatchImport: Tour = async (app, visitState) => {
  const { t } = app;
  await app.launchSeeded({ cards: [buildCard()] });
  await app.openAddCards('batch.title');
  await visitState('empty');
  await app.pickFile(t('batch.openFile'), { name: 'words.xlsx', content: 'PK' });
  await visitState('file-refused');
  await app.fillField(t('batch.textLabel'), '# Unit 4\nlibrary | 图书馆 | n.\nget up 起床');
  await visitState('other-type');
  await app.fillField(
    t('batch.textLabel'),
    'shān pō | 山坡\nchí táng | 池塘\nmì fēng | 蜜蜂\n柳树\nshān pō | 山坡',
  );
  await visitState('preview');
  await app.pressButton(t('batch.addPinyin'));
  await app.fillField(t('cardForm.cueLabels.zh'), 'liǔ shu');
  await visitState('pinyin-dialog');
  await app.closeOverlay();
  await app.pressRow(t('batch.line', { lineNumber: 1 }));
  await visitState('line-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.pressButton(t('batch.import'));
  await visitState('result-dialog');
};

export const tourSettings: Tour = async (app, visitState) => {
  const { t } = app;
  await app.launchSample();
  await app.openTab('Settings');
  await visitState('settings');
  await app.pressRow(t('settings.language'));
  await visitState('language-sheet');
  await app.closeOverlay();
  await app.pressRow(t('settings.appearance'));
  await visitState('appearance-sheet');
  await app.closeOverlay();

  const backupFile = await app.downloadFile(t('backup.export'));
  await visitState('export-dialog');
  await app.closeOverlay(t('backup.savedYes'));
  await app.pickFile(t('backup.import'), { name: 'notes.txt', content: 'not JSON' });
  await visitState('invalid-backup');
  await app.pickFile(t('backup.chooseAnother'), backupFile);
  await visitState('backup-import');
  await app.pressRow(t('backup.modes.replace'), 'radio');
  await app.setFault('slow');
  await app.pressButton(t('backup.modes.replace'));
  await visitState('import-progress');
  await app.setFault(null);
  await visitState('import-report');
  await app.closeOverlay(t('common.done'));

  await app.openTab('Settings');
  await visitState('settings-with-snapshot');
  await app.pressButton(t('settings.deleteAll'));
  await app.fillField(t('settings.deleteAllLabel'), 'DELETE');
  await visitState('delete-all-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.pressButton(t('colorGuide.title'));
  await visitState('color-guide');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('privacy.title'));
  await visitState('privacy');
  await app.pressRow(t('privacy.licenseGroups.strokes'));
  await visitState('license');
};

export const tourErrors: Tour = async (app, visitState) => {
  const { t } = app;
  await app.launchSeeded({ cards: [buildCard({ createdAt: '2024-09-01T12:00:00.000Z' })] });
  await app.getControl('button', t('backup.export')).scrollIntoViewIfNeeded();
  await visitState('export-reminder');
  const backupFile = await app.downloadFile(t('backup.export'));
  await app.setFault('write');
  await app.pressButton(t('backup.savedYes'));
  await visitState('write-error');
  await app.closeOverlay(t('backup.savedNo'));
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });

  await app.setFault('read');
  await app.openTab('History');
  await app.getText(t('errors.readTitle')).waitFor();
  await visitState('read-error');
  await app.setFault('render');
  await app.openTab('Home');
  await app.getText(t('errors.crashTitle')).waitFor();
  await visitState('crash');
  await app.setFault('open');
  await app.page.reload();
  await app.getText(t('databaseError.title')).waitFor();
  await visitState('database-error');
  await app.pickFile(t('backup.import'), backupFile);
  await visitState('recovery-dialog');
};

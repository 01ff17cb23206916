import type { Tour } from './tour';

export const tourFirstRun: Tour = async (app, visitState) => {
  const { t } = app;
  await app.page.goto('/');
  await app.getControl('button', t('onboarding.continue')).waitFor();
  await visitState('language');
  await app.pressButton(t('onboarding.continue'));
  await visitState('home-empty');
  await app.openTab('Lists');
  await visitState('lists-empty');
  await app.openTab('History');
  await visitState('history-empty');

  await app.openTab('Home');
  await app.pressButton(t('addCards.title'));
  await visitState('add-cards-sheet');
  await app.pressRow(t('addCards.single'));
  await app.pressButton(t('common.save'));
  await visitState('add-card-errors');
  await app.fillField(t('cardForm.answerLabels.zh'), '葡萄');
  await app.fillField(t('cardForm.cueLabels.zh'), 'pú tao');
  await app.pressButton(t('cardForm.saveAndNext'));
  await app.pressButton(t('lists.create'));
  await visitState('new-list-error');
  await app.fillField(t('lists.name'), 'Week 3');
  await app.closeOverlay(t('lists.create'));
  await visitState('add-card-toast');
  await app.fillField(t('cardForm.answerLabels.zh'), '葡萄');
  await app.fillField(t('cardForm.cueLabels.zh'), 'pú tao');
  await app.page.getByRole('alert').waitFor({ state: 'hidden' });
  await visitState('add-card');
  await app.pressButton(t('common.save'));
  await visitState('duplicate-dialog');
  await app.closeOverlay(t('common.cancel'));
  await app.pressButton(t('common.close'));
  await visitState('discard-dialog');
  await app.closeOverlay(t('cardForm.discard'));

  await app.startRound();
  await app.rateCards('red');
  await visitState('summary-unmoved');
  await app.pressButton(t('summary.again'));
  await app.rateCards('green');
  await app.pressButton(t('tabs.Home'));
  await visitState('home-all-green');
  await app.openBox('red');
  await visitState('card-box-empty');
};

export const tourPractice: Tour = async (app, visitState) => {
  const { t } = app;
  await app.launchSample();
  await visitState('home');
  await app.pressRow(t('home.allLists'));
  await visitState('scope-sheet');
  await app.pressRow('Week 3', 'radio');
  await app.pressButton(t('home.start'));
  await visitState('setup');
  await app.getControl('radio', '5').click();
  await app.pressButton(t('setup.start'));
  await app.rateCards('green', 'yellow');
  await visitState('step-1');
  await app.pressButton(t('practice.quit'));
  await visitState('quit-dialog');
  await app.closeOverlay(t('practice.keepGoing'));
  await app.rateCards('red', 'green', 'green');
  await visitState('summary');
  await app.pressButton(t('summary.changeColor'));
  await visitState('correction-sheet');
  await app.closeOverlay();

  await app.pressButton(t('tabs.Home'));
  await app.openTab('History');
  await visitState('history');
  await app.pressRow(t('history.endedEarly'));
  await visitState('history-detail');
  await app.pressButton(t('history.delete'));
  await visitState('delete-session-dialog');
};

export const tourCards: Tour = async (app, visitState) => {
  const { t } = app;
  await app.launchSample();
  await app.pressButton(t('mostMissed.seeAll'));
  await visitState('most-missed');
  await app.pressButton(t('common.back'));
  await app.openTab('Lists');
  await visitState('lists');
  await app.pressRow('Week 3');
  await visitState('card-box');
  await app.page.getByRole('searchbox').fill('xyz');
  await visitState('search-without-match');
  await app.pressButton(t('cardBox.clearSearch'));

  await app.pressButton(t('common.options', { name: 'Week 3' }));
  await visitState('list-menu');
  await app.pressRow(t('cardBox.sort'));
  await visitState('sort-sheet');
  await app.closeOverlay();
  await app.pressButton(t('common.options', { name: '池塘' }));
  await visitState('card-menu');
  await app.closeOverlay(t('cardActions.selectSeveral'));
  await visitState('selection');
  await app.pressButton(t('cardActions.moveToList'));
  await visitState('list-picker');
  await app.closeOverlay();
  await app.pressButton(t('cardActions.endSelection'));

  await app.pressRow('chí táng');
  await visitState('edit-card');
  await app.getControl('button', t('cardActions.deleteCard')).scrollIntoViewIfNeeded();
  await visitState('edit-card-progress');
  await app.pressButton(t('cardActions.deleteCard'));
  await visitState('delete-card-dialog');
};

import { buildCards } from '@/test/builders';

import { expect, test } from './support/fixtures';

test('a parent adds two cards and practices them, and the colors survive a reload', async ({
  app,
  page,
}) => {
  await app.launchFresh();
  await app.openAddCards('addCards.single');
  await app.pressButton('New list');
  await app.fillField('List name', 'Week 3');
  await app.closeOverlay('Create list');

  await app.fillField(/^Cue/, 'shān');
  await app.fillField(/^Answer/, '山');
  await app.pressButton('Save and add next');
  await expect(app.getControl('textbox', /^Answer/)).toBeEmpty();
  await app.pressRow('English', 'radio');
  await app.fillField(/^Cue/, '图书馆');
  await app.fillField(/^Answer/, 'library');
  await app.pressButton('Save');
  await app.expectHomeCounts({ red: 2, yellow: 0, green: 0 });

  await app.startRound();
  await app.rateCards('yellow', 'green');
  await expect(app.getText('2 cards moved')).toBeVisible();

  await page.reload();
  await app.expectHomeCounts({ red: 0, yellow: 1, green: 1 });
});

test('a double click on Reveal answer rates nothing', async ({ app }) => {
  await app.launchSeeded({ cards: buildCards(2, 'red') });
  await app.startRound();

  await app.getControl('button', 'Reveal answer').dblclick({ delay: 100 });

  await expect(app.getText('Check your writing')).toBeVisible();
  await expect(app.getText('1 / 2')).toBeVisible();
});

test('a round completes under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchSeeded({ cards: buildCards(2, 'red') });
  await app.startRound();
  await app.rateCards('green', 'green');
  await expect(app.getText('Round complete!')).toBeVisible();
});

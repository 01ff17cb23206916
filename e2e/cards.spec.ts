import { buildCard, buildCards, buildList } from '@/test/builders';

import { expect, test } from './support/fixtures';

test('a list is created, renamed and deleted', async ({ app }) => {
  await app.launchFresh();
  await app.openTab('Lists');
  await app.pressButton('New list');
  await app.fillField('List name', 'Week 3');
  await app.closeOverlay('Create list');

  await app.pressButton('Options for Week 3');
  await app.pressButton('Rename list');
  await app.fillField('List name', '第三周');
  await app.closeOverlay('Save');

  await app.pressButton('Options for 第三周');
  await app.pressButton('Delete list');
  await app.closeOverlay('Delete');
  await expect(app.getText('No lists yet')).toBeVisible();
});

test('a card is found without tones and edited', async ({ app, page }) => {
  await app.launchSeeded({
    cards: [buildCard({ cue: 'lǜ', answer: '绿' }), ...buildCards(40, 'red')],
  });
  await app.openBox('red');
  await page.getByRole('searchbox').fill('lv');

  await app.pressRow('绿, lǜ');
  await app.fillField(/^Cue/, 'lv4 se4');
  await app.fillField(/^Answer/, '绿色');
  await app.pressButton('Save');

  await expect(app.getControl('button', '绿色, lǜ sè, New')).toBeVisible();
});

test('the tone bar marks the syllable at the cursor and keeps the cursor there', async ({
  app,
  page,
}) => {
  await app.launchSeeded({ lists: [buildList()] });
  await app.openAddCards('addCards.single');
  const cueField = app.getControl('textbox', /^Cue/);
  await cueField.pressSequentially('ma yi');
  for (const key of ['Home', 'ArrowRight', 'ArrowRight']) await cueField.press(key);

  await app.pressButton('mǎ');
  await page.keyboard.type(',');

  await expect(cueField).toHaveValue('mǎ, yi');
});

test('a long press opens the menu that moves a card', async ({ app }) => {
  await app.launchSeeded({ cards: [buildCard()] });
  await app.openBox('red');

  await app.getControl('button', /^山/).click({ delay: 800 });
  await app.pressRow('Move to Yellow', 'radio');
  await app.pressButton('Back');

  await app.expectHomeCounts({ red: 0, yellow: 1, green: 0 });
});

test('the all-Green Home leads to moving 300 cards back to Red', async ({ app }) => {
  await app.launchSeeded({ cards: buildCards(300, 'green') });

  await app.pressButton('Move to Red');
  await app.pressButton('Select all');
  await app.pressButton('Move to Red');
  await app.pressButton('Back');

  await app.expectHomeCounts({ red: 300, yellow: 0, green: 0 });
});

test('scrolling loads later pages and unmounts earlier rows', async ({ app, page }) => {
  await app.launchSeeded({ cards: buildCards(100, 'red') });
  await app.openBox('red');
  await app.getText('red-100').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('red-1')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await app.getText(/^red-/).count()).toBeLessThan(40);
});

test('a 40-character list name and a 200-character cue push no control off the screen', async ({
  app,
  page,
}) => {
  await app.launchSeeded({
    lists: [buildList({ name: 'W'.repeat(40) })],
    cards: [buildCard({ cue: 'm'.repeat(200) })],
    settings: { lastScopeListIds: ['list-1'] },
  });

  for (const nextButtonName of ['Red 1', 'Practice this list', 'Start', 'Reveal answer']) {
    await app.getControl('button', nextButtonName).waitFor();
    for (const button of await page.getByRole('button').all()) {
      await expect(button).toBeInViewport({ ratio: 0.99 });
    }
    await app.pressButton(nextButtonName);
  }
});

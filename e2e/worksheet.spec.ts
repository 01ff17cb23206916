import type { FrameLocator, Page } from '@playwright/test';

import { buildCard, buildCards } from '@/test/builders';

import { expect, test } from './support/fixtures';

const CARDS = [...buildCards(12, 'red'), ...buildCards(5, 'yellow'), ...buildCards(3, 'green')];

function getWorksheet(page: Page): FrameLocator {
  return page.frameLocator('iframe');
}

test('Practice setup prints the cards of the round and changes none', async ({ app, page }) => {
  await app.launchSeeded({ cards: CARDS });
  await app.pressButton('Start practice');

  await app.pressButton('Print worksheet');

  await expect(getWorksheet(page).locator('.answer strong')).toHaveText(Array(10).fill(/^red-/));
  await page.reload();
  await app.expectHomeCounts({ red: 12, yellow: 5, green: 3 });
});

test('the list menu prints every Red and Yellow card', async ({ app, page }) => {
  await app.launchSeeded({ cards: CARDS });
  await app.openTab('Lists');
  await app.pressButton('Options for Week 3');

  await app.pressRow('Print worksheet');

  await expect(getWorksheet(page).locator('.phrase')).toHaveCount(17);
});

test('markup in a card prints as text', async ({ app, page }) => {
  await app.launchSeeded({ cards: [buildCard({ type: 'en', answer: '<b>&"' })] });
  await app.pressButton('Start practice');

  await app.pressButton('Print worksheet');

  await expect(getWorksheet(page).locator('.answer strong')).toHaveText('<b>&"');
});

test('one card prints on two A4 pages, because the answers start a new one', async ({
  app,
  page,
  context,
}) => {
  await app.launchSeeded({ cards: [buildCard()] });
  await app.pressButton('Start practice');
  await app.pressButton('Print worksheet');

  const printPage = await context.newPage();
  await printPage.setContent((await page.locator('iframe').getAttribute('srcdoc')) ?? '');
  const pdf = await printPage.pdf({ preferCSSPageSize: true });

  expect(pdf.toString('latin1').match(/MediaBox \[0 0 59[45][\d.]* 84[12]/g)).toHaveLength(2);
});

import { buildCard } from '@/test/builders';

import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) =>
  app.launchSeeded({ cards: [buildCard({ cue: 'shān yuè', answer: '山玥' })] }),
);

test('a character of the revealed answer plays its strokes, and plays them again', async ({
  app,
}) => {
  await app.startRound();
  await app.revealAnswer();

  await app.pressButton('Stroke order of 山');
  await expect(app.getText('Stroke 3 of 3')).toBeVisible();

  await app.pressButton('Replay');
  await expect(app.getText(/^Stroke [12] of 3$/)).toBeVisible();
});

test('a character without data is shown as text', async ({ app }) => {
  await app.startRound();
  await app.revealAnswer();

  await expect(app.getControl('button', /^Stroke order of/)).toHaveCount(1);
  await expect(app.getText('玥')).toBeVisible();
});

test('Edit card shows the stroke order, and a step selects its stroke', async ({ app }) => {
  await app.openBox('red');
  await app.pressRow('shān yuè');
  await app.pressButton('Stroke order of 山');
  await app.getText('Stroke 3 of 3').waitFor();

  await app.pressButton('Stroke 2 of 3');

  await expect(app.getText('Stroke 2 of 3')).toBeVisible();
});

test('the stroke database loads before the reveal, but not at launch', async ({ app, page }) => {
  const countRequests = (): Promise<number> =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.db')).length,
    );
  expect(await countRequests()).toBe(0);

  await app.startRound();

  await expect.poll(countRequests).toBe(1);
});

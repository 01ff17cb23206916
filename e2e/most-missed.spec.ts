import { buildCard } from '@/test/builders';

import { expect, test } from './support/fixtures';

test('an exam week: the most missed words are printed, moved to Red, practiced and corrected', async ({
  app,
  page,
}) => {
  await app.launchSeeded({
    cards: [
      buildCard({ id: 'a', cue: 'mì fēng', answer: '蜜蜂', color: 'green', redCount: 3 }),
      buildCard({ id: 'b', cue: 'pú tao', answer: '葡萄', color: 'green', redCount: 5 }),
      buildCard({ id: 'c', cue: 'shān', answer: '山', color: 'green', redCount: 0 }),
    ],
  });

  await app.pressButton('See all');
  await app.pressButton('Select to move or print');
  await app.pressButton('Select all');
  await app.pressButton('Print worksheet');
  await expect(page.frameLocator('iframe').locator('.answer strong')).toHaveText(['葡萄', '蜜蜂']);
  await app.pressButton('Move to Red');
  await app.pressButton('Back');
  await app.expectHomeCounts({ red: 2, yellow: 0, green: 1 });

  await app.startRound();
  await app.rateCards('green', 'green');
  await app.pressButton('Change a color');
  await app.getControl('radiogroup', '葡萄').getByRole('radio', { name: 'Red' }).click();
  await app.closeOverlay();
  await app.pressButton('Home');

  await app.expectHomeCounts({ red: 1, yellow: 0, green: 2 });
  await expect(app.getText(/^Missed/)).toHaveText(['Missed 6×', 'Missed 3×']);
});

import { test } from './support/fixtures';
import { TOURS } from './tours';
import { waitForAnimations } from './tours/tour';

const DEVICES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
];

const VARIANTS = DEVICES.flatMap((device) =>
  ['en-US', 'zh-CN'].flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({ ...device, locale, colorScheme })),
  ),
);

for (const { width, height, insets, locale, colorScheme } of VARIANTS) {
  const variantName = `${width}x${height}-${locale}-${colorScheme}`;

  test.describe(variantName, () => {
    test.use({
      viewport: { width, height },
      deviceScaleFactor: width < 600 ? 2 : 1,
      locale,
      colorScheme,
    });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await runTour(app, async (stateName) => {
          await waitForAnimations(app);
          await page.screenshot({
            path: `screenshots/${variantName}/${tourName}-${stateName}.png`,
          });
        });
      });
    }
  });
}

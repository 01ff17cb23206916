import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { TOURS } from './tours';
import { waitForAnimations } from './tours/tour';

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`the ${tourName} states have no serious or critical violation`, async ({ app, page }) => {
    await runTour(app, async (stateName) => {
      await waitForAnimations(app);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
      expect.soft(findings, stateName).toEqual([]);
    });
  });
}

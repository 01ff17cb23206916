import type { AppDriver } from '../support/AppDriver';

/** Called when the app shows the state `name`. */
export type StateVisitor = (name: string) => Promise<void>;

/** Takes the app through a group of screens, sheets, dialogs and states, in either language. */
export type Tour = (app: AppDriver, visitState: StateVisitor) => Promise<void>;

/** Longer than a sheet's opening and the filling of the summary ring. */
const ANIMATION_TIMEOUT_MS = 1400;

export async function waitForAnimations({ page }: AppDriver): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.evaluate(() => document.fonts.ready);
}

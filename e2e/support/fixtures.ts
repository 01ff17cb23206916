import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

/** Every test also fails on an uncaught error, or on a warning or error in the console. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !message.text().includes('Injected fault')) problems.push(message.text());
    });
    await runTest(new AppDriver(page, locale === 'zh-CN' ? 'zh-Hans' : 'en'));
    expect(problems).toEqual([]);
  },
});

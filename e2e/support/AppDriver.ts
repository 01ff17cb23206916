import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';

import type { Fault } from '@/dev/browser/faults';
import type { CardColor, ColorCounts } from '@/domain/card/color';
import type { Language } from '@/domain/settings/settings';
import { createI18n } from '@/lib/i18n';
import { buildBackup, type Seed } from '@/test/builders';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export interface TestFile {
  name: string;
  content: string | Buffer;
}

/** Operates the preview through roles and visible text, as a parent would. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the hidden screens lower in the stack. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getControl('button', name).click();
  }

  /** Presses the first control whose name contains `text`. */
  async pressRow(text: string, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, { name: text }).first().click();
  }

  async fillField(name: Name, text: string): Promise<void> {
    await this.getControl('textbox', name).fill(text);
  }

  /** Presses `name` in the open sheet or dialog, and waits until the overlay is removed. */
  async closeOverlay(name: string = this.t('common.close')): Promise<void> {
    await this.pressButton(name);
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async openTab(name: 'Home' | 'Lists' | 'History' | 'Settings'): Promise<void> {
    await this.getControl('tab', this.t(`tabs.${name}`)).click();
  }

  async openBox(color: CardColor): Promise<void> {
    await this.pressButton(new RegExp(`^${this.t(`colors.${color}`)} \\d+$`));
  }

  async openAddCards(method: 'addCards.single' | 'batch.title'): Promise<void> {
    await this.pressButton(this.t('addCards.title'));
    await this.pressRow(this.t(method));
  }

  async launchFresh(): Promise<void> {
    await this.page.goto('/');
    await this.pressButton(this.t('onboarding.continue'));
  }

  async launchSample(): Promise<void> {
    await this.page.goto('/?dataset=sample');
    await this.getControl('button', this.t('home.start')).waitFor({ timeout: 60_000 });
  }

  /** Starts with the data of `seed`, which it imports as a backup. */
  async launchSeeded(seed: Seed): Promise<void> {
    const backup = buildBackup({
      ...seed,
      settings: { uiLanguage: this.language, ...seed.settings },
    });
    await this.launchFresh();
    await this.pickFile(this.t('backup.import'), {
      name: 'seed.json',
      content: JSON.stringify(backup),
    });
    await this.pressButton(this.t('backup.modes.replace'));
    await this.closeOverlay(this.t('common.done'));
  }

  async pickFile(buttonName: string, { name, content }: TestFile): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }

  async downloadFile(rowText: string): Promise<TestFile> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressRow(rowText),
    ]);
    return {
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    };
  }

  async startRound(): Promise<void> {
    await this.pressButton(this.t('home.start'));
    await this.pressButton(this.t('setup.start'));
  }

  async revealAnswer(): Promise<void> {
    await this.pressButton(this.t('practice.reveal'));
  }

  async pressRating(color: CardColor): Promise<void> {
    await this.pressRow(this.t(`colorMeanings.${color}`));
  }

  async rateCards(...colors: CardColor[]): Promise<void> {
    for (const color of colors) {
      await this.revealAnswer();
      await this.pressRating(color);
    }
  }

  async setFault(fault: Fault | null): Promise<void> {
    await this.page.evaluate((name) => (location.hash = name ? `fault=${name}` : ''), fault);
  }

  async expectHomeCounts({ red, yellow, green }: ColorCounts): Promise<void> {
    for (const name of [`Red ${red}`, `Yellow ${yellow}`, `Green ${green}`]) {
      await expect(this.getControl('button', name)).toBeVisible();
    }
  }
}

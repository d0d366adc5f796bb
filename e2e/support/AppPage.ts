import { expect, type Locator, type Page } from '@playwright/test';

import { createI18n } from '@/i18n';
import type { Language } from '@/types/settings';

import type { DevOptions } from '../../dev/devOptions';

const TODAY = '2027-01-20';
const LAUNCH_TIMEOUT_MS = 200_000;

type Role = Parameters<Page['getByRole']>[0];

const PRESSABLE_ROLES: Role[] = ['button', 'tab', 'radio', 'checkbox'];

/** Drives the dev app by role and visible text. A string name must match exactly. */
export class AppPage {
  readonly t;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  async launch(options: DevOptions = {}) {
    await this.page.goto(`/?${new URLSearchParams({ today: TODAY, ...options })}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  /** Ignores the screens that are hidden behind the current one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  async tap(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  /** Taps controls of any pressable role in turn. */
  async tapEach(...names: (string | RegExp)[]) {
    for (const name of names) {
      const [control, ...alternatives] = PRESSABLE_ROLES.map((role) => this.getControl(name, role));
      await alternatives
        .reduce((union, other) => union.or(other), control)
        .first()
        .click();
    }
  }

  /** Taps a control of the open sheet or dialog, and waits until that has closed. */
  async answer(name: string | RegExp, role: Role = 'button') {
    const control = this.page.getByRole('dialog').getByRole(role, { name, exact: true }).first();
    await control.click();
    await expect(control).toBeHidden();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async openTab(name: 'Collection' | 'Calendar' | 'Compatibility' | 'Ingredients' | 'Settings') {
    await this.tap(this.t(`tab.${name}`), 'tab');
  }

  async pasteLabel(text: string) {
    await this.page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await this.tap(this.t('label.paste'));
  }

  async setLevel(aspectLabel: string, level: number) {
    const slider = this.getControl(aspectLabel, 'slider');
    const { width, height } = (await slider.boundingBox())!;
    await slider.click({ position: { x: 12 + ((width - 24) * level) / 3, y: height - 22 } });
  }

  async swipe(target: Locator, distanceX: number) {
    const { x, y, width, height } = (await target.boundingBox())!;
    await target.hover();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  async chooseFile(openPicker: () => Promise<void>, filePath: string) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(filePath);
  }

  /** Exports from the Settings tab and returns the file's path. */
  async exportBackup() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(/Export backup/),
    ]);
    return download.path();
  }
}

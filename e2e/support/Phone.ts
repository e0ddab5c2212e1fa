import { expect, type Locator, type Page } from '@playwright/test';

import type { Ledger } from '../../src/domain/model';
import { storedValues } from '../../test/storedValues';

// A row's name starts with its title and goes on, after a comma, with its value and detail.
const named = (label: string) => ({
  name: new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`),
});

/** The preview, used as a person would: by role and label. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Launches the app at noon on a day: empty, or with these records and Pro. */
  async open({ today, ledger, pro = false }: { today: string; ledger?: Ledger; pro?: boolean }) {
    await this.page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto('/blank');
    const noon = await this.setClock(today);
    const values = await storedValues({ ledger, pro, now: noon });
    await this.page.evaluate((stored) => {
      localStorage.clear();
      Object.assign(localStorage, stored);
    }, values);
    await this.page.goto('/');
  }

  /** Leaves the app and comes back on another day. */
  async comeBackOn(day: string) {
    await this.setVisibility('hidden');
    await this.setClock(day);
    await this.setVisibility('visible');
  }

  async setVisibility(state: 'hidden' | 'visible') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);
  }

  /** While it is full, every write fails. */
  async setStorageFull(isFull: boolean) {
    await this.page.evaluate((full) => {
      const storage = Storage.prototype;
      storage.workingSetItem ??= storage.setItem;
      storage.setItem = (...entry) => {
        if (full) throw new DOMException('The storage is full.', 'QuotaExceededError');
        storage.workingSetItem.apply(localStorage, entry);
      };
    }, isFull);
  }

  control = (role: Parameters<Page['getByRole']>[0], label: string): Locator =>
    this.page.getByRole(role, named(label));
  button = (label: string) => this.control('button', label);
  field = (label: string) => this.control('textbox', label);
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  dialog = (name?: string) => this.page.getByRole('dialog', { name });
  text = (text: string | RegExp) => this.page.locator('#app').getByText(text).filter({ visible: true });
  announcements = () => this.page.locator('#announcements');

  tap = (label: string) => this.button(label).click();
  tab = (label: string) => this.control('tab', label).click();
  choose = (label: string) => this.control('radio', label).click();
  type = (label: string, text: string) => this.field(label).fill(text);
  pressBack = () => this.page.keyboard.press('Escape');

  async pick(label: string, option: string) {
    await this.tap(label);
    await this.choose(option);
  }

  async pickDate(label: string, date: string) {
    await this.tap(label);
    await this.dialog(label).getByLabel(label).fill(date);
    await this.tap('Done');
  }

  /** Checks figures as a screen reader hears them: the label, then the value. */
  async expectFigures(figures: Record<string, string>) {
    for (const [label, value] of Object.entries(figures)) {
      const spoken = `${label}, ${value}`;
      await expect(this.control('group', spoken).or(this.button(spoken))).toBeVisible();
    }
  }

  /** Flips a switch on the dev panel, or presses one of its buttons. */
  async useDevPanel(label: string) {
    await this.tap('Open dev panel');
    const panel = this.page.getByRole('complementary');
    await panel
      .getByRole('switch', named(label))
      .or(panel.getByRole('button', named(label)))
      .click();
    await this.tap('Hide dev panel');
  }

  private async setClock(day: string) {
    const noon = new Date(await this.page.evaluate((date) => new Date(`${date}T12:00`).getTime(), day));
    await this.page.clock.setSystemTime(noon);
    return noon;
  }
}

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { Board } from './board.ts';
import { Chat } from './chat.ts';

/** The signed-in app on one device, at either width. */
export class App {
  readonly page: Page;
  readonly board: Board;
  readonly chat: Chat;

  static async signIn(
    page: Page,
    { email, password }: { email: string; password: string },
  ): Promise<App> {
    await page.goto('/sign-in');
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.keyboard.press('Enter');
    const app = new App(page);
    await expect(app.board.column('New')).toBeVisible();
    return app;
  }

  constructor(page: Page) {
    this.page = page;
    this.board = new Board(page);
    this.chat = new Chat(page);
  }

  /** The topmost one. */
  get dialog(): Locator {
    return this.page.getByRole('dialog').last();
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Leaves any lead, chat or page that covers a phone's tabs. */
  async open(section: string): Promise<void> {
    const link = this.page.getByRole('navigation').getByRole('link', { name: section });
    await expect(async () => {
      if (await this.button('Back').isVisible()) await this.button('Back').click({ timeout: 2000 });
      await link.click({ timeout: 2000 });
    }).toPass();
  }

  async openSetting(name: string): Promise<void> {
    await this.open('Settings');
    await this.page.getByRole('link', { name, exact: true }).last().click();
  }

  async openChat(name: string): Promise<void> {
    await this.open('Inbox');
    await this.page.getByRole('link', { name }).first().click();
    await expect(this.chat.composer).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens a menu or a select, and picks from it. */
  async choose(control: string | RegExp | Locator, item: string): Promise<void> {
    await (
      typeof control === 'string' || control instanceof RegExp ? this.button(control) : control
    ).click();
    await this.page.getByRole('menu').getByText(item, { exact: true }).first().click();
  }

  widget(name: string): Locator {
    return this.page.getByRole('region', { name, exact: true });
  }

  /** First waits until the app is cached, so that it can be reloaded. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await this.page.context().setOffline(true);
    await expect(this.button(/^Offline/)).toBeVisible();
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await expect(this.button(/^Offline/)).toBeHidden();
  }

  async expectAccessible(): Promise<void> {
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  }
}

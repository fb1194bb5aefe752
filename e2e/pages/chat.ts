import type { Locator, Page } from '@playwright/test';

export class Chat {
  readonly composer: Locator;
  readonly #page: Page;

  constructor(page: Page) {
    this.#page = page;
    this.composer = page.getByRole('textbox', { name: 'Message', exact: true });
  }

  bubble(text: string): Locator {
    return this.#page
      .getByRole('log', { name: 'Messages' })
      .getByRole('article')
      .filter({ hasText: text });
  }

  status(text: string, status: string): Locator {
    return this.bubble(text).getByRole('img', { name: status, exact: true });
  }

  async send(text: string): Promise<void> {
    await this.composer.fill(text);
    await this.#page.getByRole('button', { name: 'Send', exact: true }).click();
  }
}

import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

interface Pointer {
  down(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

export class Board {
  readonly #page: Page;

  constructor(page: Page) {
    this.#page = page;
  }

  column(stage: string): Locator {
    return this.#page.getByRole('region', { name: stage, exact: true });
  }

  card(name: string, stage?: string): Locator {
    return (stage ? this.column(stage) : this.#page.getByRole('region')).getByRole('link', {
      name,
    });
  }

  total(stage: string): Locator {
    return this.column(stage).getByTestId('column-total');
  }

  async quickAdd(fields: Record<string, string>): Promise<void> {
    await this.#page.getByRole('button', { name: 'Quick add' }).click();
    const form = this.#page.getByRole('dialog');
    for (const [name, value] of Object.entries(fields)) {
      await form.getByRole('textbox', { name, exact: true }).fill(value);
    }
    await form.getByRole('button', { name: 'Save' }).click();
  }

  async moveByMenu(name: string, stage: string): Promise<void> {
    await this.#page.getByRole('button', { name: `Move ${name} to` }).click();
    await this.#page.getByRole('menuitemradio', { name: stage }).click();
  }

  /** With a mouse, or on a phone by holding the card and carrying it to the edge until the stage arrives. */
  async drag(name: string, stage: string): Promise<void> {
    const pointer = await this.#pointer();
    const start = await this.#centreOf(this.card(name));
    const lifted = this.#page.locator('[data-lifted]');
    await pointer.down(start);
    if (!this.#isPhone) await pointer.move({ x: start.x + 20, y: start.y });
    await expect(lifted).toHaveCount(1);

    await expect(async () => {
      const { x, width } = (await this.column(stage).boundingBox()) ?? { x: 0, width: 0 };
      // Away from both edges the board stands still, so what is under the finger there stays.
      const right = (this.#page.viewportSize()?.width ?? 0) - 70;
      const [from, to] = [Math.max(x + 20, 70), Math.min(x + width - 20, right)];
      const target = from <= to ? (from + to) / 2 : x > 70 ? right + 45 : 25;
      await pointer.move({ x: target, y: start.y + 10 });
      expect(from).toBeLessThanOrEqual(to);
      expect((await this.column(stage).boundingBox())?.x).toBe(x);
    }).toPass({ intervals: [50] });
    await pointer.up();
  }

  /** A quick stroke to the left that starts on a card. */
  async swipe(name: string): Promise<void> {
    const { x, y } = await this.#centreOf(this.card(name));
    const pointer = await this.#pointer();
    // Sent together, so that a slow machine cannot turn the stroke into a hold.
    await Promise.all([
      pointer.down({ x, y }),
      ...[30, 60, 90, 120, 150].map((distance) => pointer.move({ x: x - distance, y })),
    ]);
    await pointer.up();
  }

  get #isPhone(): boolean {
    return (this.#page.viewportSize()?.width ?? 0) < 900;
  }

  async #centreOf(card: Locator): Promise<Point> {
    await card.scrollIntoViewIfNeeded();
    const { x = 0, y = 0, width = 0, height = 0 } = (await card.boundingBox()) ?? {};
    return { x: x + width / 2, y: y + height / 2 };
  }

  async #pointer(): Promise<Pointer> {
    const { mouse } = this.#page;
    if (!this.#isPhone) {
      return {
        down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
        move: ({ x, y }) => mouse.move(x, y, { steps: 3 }),
        up: () => mouse.up(),
      };
    }
    const session = await this.#page.context().newCDPSession(this.#page);
    return {
      down: (point) =>
        session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
      move: (point) =>
        session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
      up: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
  }
}

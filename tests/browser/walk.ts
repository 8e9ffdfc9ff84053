import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { openPreview } from '../../scripts/browser';

let preview;
before(async () => (preview = await openPreview()));
after(() => preview.close());

/** A walk through the preview, which fails on a console error or a request to anywhere else. */
export function walk(name, query, steps) {
  test(name, async () => {
    const page = await preview.newPage();
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('websocket', (socket) => problems.push(`socket to ${socket.url()}`));
    await page.context().route(
      (url) => url.origin !== preview.origin,
      (route) => {
        problems.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );

    try {
      await page.goto(`${preview.origin}/${query}`);
      await steps(handsOn(page));
      assert.deepEqual(problems, []);
    } finally {
      await page.close();
    }
  });
}

function handsOn(page) {
  const find = (label) =>
    page
      .getByLabel(new RegExp(`^${label}($|[,:] )`))
      .filter({ visible: true })
      .last();
  const locate = (target) => (typeof target === 'string' ? find(target) : target);

  /** Puts the pointer down on the middle of the target, and moves it by that much. */
  async function hold(target, dx, dy) {
    await locate(target).hover();
    const { x, y, width, height } = await locate(target).boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 30 });
  }

  return {
    page,
    hold,
    see: (target) => locate(target).waitFor(),
    tap: (target) => locate(target).click(),
    longPress: (target) => locate(target).click({ delay: 1000 }),
    seeRoom: (name) => page.getByTestId('controls-panel').getByRole('heading', { name }).waitFor(),
    async drag(target, dx, dy) {
      await hold(target, dx, dy);
      await page.mouse.up();
    },
  };
}

import assert from 'node:assert/strict';
import { walk } from './walk';

const PRO = '?scenario=pro';
const LARGE = '?scenario=large';

walk('from onboarding to a dimmed lamp', '', async ({ tap, longPress, drag, see }) => {
  await tap('Allow home access');
  await longPress('Floor Lamp, 20 %');
  await drag('Brightness', 100, 0);
  await tap('Close');
  await see('Floor Lamp, [78]\\d %');
});

walk(
  'a drag across a tile dims the lamp and does not switch it',
  PRO,
  async ({ page, drag, see }) => {
    await drag('Floor Lamp', 70, 0);
    await see(page.locator('[aria-busy=false]').and(page.getByLabel(/^Floor Lamp, [56]\d %/)));
  },
);

walk(
  'a swipe turns the carousel and leaves the panel where it was',
  PRO,
  async ({ drag, see, seeRoom }) => {
    await drag('Room', -180, 0);
    await seeRoom('Entrance');
    await see('Expand controls');
  },
);

walk('a drag spins the wheel', PRO, async ({ page, tap, drag, seeRoom }) => {
  for (const button of ['Settings', 'Spin wheel', 'Back']) await tap(button);
  await drag(page.getByTestId('wheel-stop').nth(2), -345, 0);
  await seeRoom(/Office|Garden/);
});

walk('a drag beside the side buttons changes room', PRO, async ({ tap, drag, seeRoom }) => {
  for (const button of ['Settings', 'Side buttons', 'Back']) await tap(button);
  await drag('Room', 0, -200);
  await seeRoom('Entrance');
});

walk('the panel follows a drag up and down', PRO, async ({ drag, see }) => {
  await drag('Expand controls', 0, -220);
  await drag('Retract controls', 0, 220);
  await see('Expand controls');
});

walk('a dragged room takes its new place', PRO, async ({ page, tap, drag, see }) => {
  await tap('Settings');
  await tap('Room order');
  await drag(page.getByTestId('reorder-handle').first(), 0, 150);
  await see(page.locator('[aria-label^="Living Room"][aria-valuetext="3 of 6"]'));
});

walk(
  'the reorder list scrolls while a row is held at its edge',
  `${LARGE}&rooms=30`,
  async ({ page, tap, hold, see }) => {
    await tap('Settings');
    await tap('Room order');
    await hold(page.getByTestId('reorder-handle').first(), 0, 690);
    await page.waitForFunction(
      `document.querySelector('[aria-valuetext="30 of 30"]')?.getBoundingClientRect().top < 700`,
    );
    await page.mouse.up();
    await see(page.locator('[aria-label^="Lounge"][aria-valuetext="30 of 30"]'));
  },
);

walk('a pinned tile is in Favorites', PRO, async ({ tap, longPress, see }) => {
  await tap('Expand controls');
  await longPress('Television');
  await tap('Favorites');
  await see('Television, Living Room, On');
});

walk('a search result lands with its tile in view', LARGE, async ({ page, tap, seeRoom }) => {
  await tap('Search');
  await page.getByRole('searchbox').fill('sensor attic 12');
  await page
    .getByLabel(/^Sensor \d+, Attic 12/)
    .last()
    .click();
  await seeRoom('Attic 12');
  await page.waitForFunction(
    `document.querySelector('[data-testid=spotlight]')?.getBoundingClientRect().bottom < innerHeight`,
  );
});

walk(
  "a far room's pill scrolls into view",
  `${LARGE}&link=roomfold://control/home:Attic 9:0`,
  async ({ page, seeRoom }) => {
    await seeRoom('Attic 9');
    await page.waitForFunction(`{
    const pill = document.querySelector('[data-testid=room-pills] [aria-selected=true]')?.getBoundingClientRect();
    pill && pill.left > 0 && pill.right < innerWidth;
  }`);
  },
);

walk('every button on Rooms is at least 44 points each way', PRO, async ({ page, see }) => {
  await see('Raise Thermostat target');
  for (const button of await page.getByRole('button').all()) {
    const { width, height } = await button.boundingBox();
    assert.ok(Math.round(Math.min(width, height)) >= 44, await button.getAttribute('aria-label'));
  }
});

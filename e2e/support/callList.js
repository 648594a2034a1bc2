import { expect } from '@playwright/test';
import { getButton, openApp } from './app';

const DRAG_HANDLE_OFFSET = 22;
const TOUCH_STEP_COUNT = 15;

/** Returns the rows of the visible call list, or the row of the contact `name`. */
export function getCallRows(page, name = '.+') {
  return page.getByRole('button', {
    name: new RegExp(`^${name}, .*, (To call|In progress|Done|Voicemail|Skipped|Not reached|Do not call)$`),
  });
}

export async function getListedNames(page) {
  const labels = await getCallRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels.map((label) => label.split(',')[0]);
}

/** Opens the call list of the session `title` from Home. */
export async function openSession(page, title) {
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Schedule').last().click();
  await getButton(page, new RegExp(`^${title},`))
    .last()
    .click();
  await expect(getButton(page, 'More actions')).toBeVisible();
}

export async function openCallList(page, member, title) {
  await openApp(page, member);
  await openSession(page, title);
}

/** Moves one finger from `start` to `end`, a step per frame. */
async function moveFinger(page, start, end, waitUntilPressed) {
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  await waitUntilPressed?.();
  for (let stepIndex = 1; stepIndex <= TOUCH_STEP_COUNT; stepIndex += 1) {
    const interpolate = (axis) => start[axis] + ((end[axis] - start[axis]) * stepIndex) / TOUCH_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await dispatchTouch('touchEnd', []);
  await devTools.detach();
}

async function getRowBox(page, name) {
  const row = getCallRows(page, name);
  await row.click({ trial: true });
  return row.boundingBox();
}

/** Drags the row of `name` by its handle onto the row of `targetName`. */
export async function dragCall(page, name, targetName) {
  const box = await getRowBox(page, name);
  const targetBox = await getRowBox(page, targetName);
  const x = box.x + box.width + DRAG_HANDLE_OFFSET;
  const getRowWidth = async () => (await getCallRows(page, name).boundingBox()).width;
  // A row grows slightly once it is lifted.
  const waitUntilLifted = () => expect.poll(getRowWidth).toBeGreaterThan(box.width);
  await moveFinger(
    page,
    { x, y: box.y + box.height / 2 },
    { x, y: targetBox.y + box.height / 2 },
    waitUntilLifted,
  );
}

export async function swipeCall(page, name) {
  const { x, y, width, height } = await getRowBox(page, name);
  await moveFinger(page, { x: x + width - 10, y: y + height / 2 }, { x: x + 20, y: y + height / 2 });
}

export async function openRowMenu(page, name) {
  await getCallRows(page, name).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Close')).toBeVisible();
  await page.mouse.up();
}

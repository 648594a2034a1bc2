import { expect } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { createCallingTeam, getHeading, getOption, openDialer } from './support/dialer';
import {
  connectCall,
  emitCallEvent,
  findLiveCall,
  getNotes,
  openListen,
  requestPhoneCode,
  test,
} from './support/live';

const DONORS = [{ name: 'Miriam Okafor' }, { name: 'Daniel Brandt' }];

async function startListenedCall(page, staffPage) {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  await connectCall(page, team.calls[0]);
  await openListen(staffPage, team.staff);
  return team;
}

async function saveDeclined(page) {
  await getButton(page, 'End call').click();
  await getOption(page, 'Declined').click();
  await getButton(page, 'Save & next').click();
}

async function fetchAttempts({ principal }, { contactId }) {
  return (await principal.request('GET', `/contacts/${contactId}/attempts?includeUnsaved=true`)).items;
}

test('acceptance 4: staff listen muted, the principal sees "1 listening" and their notes', async ({
  page,
  staffPage,
}) => {
  const { principal, staff, calls } = await createCallingTeam(DONORS);
  await openApp(staffPage, staff);
  await openDialer(page, principal);
  await connectCall(page, calls[0]);

  await getButton(staffPage, 'Listen: Miriam Okafor').click();
  await expect(getText(staffPage, "You're muted")).toBeVisible();
  await getNotes(staffPage).pressSequentially('Can do $2,500 now');

  expect(await findLiveCall(calls[0])).toMatchObject({ listenerIds: [staff.id] });
  expect(await staffPage.evaluate(() => window.devCallAudioState)).toMatchObject({
    audio: { listenerId: staff.id },
    isListener: true,
  });
  await expect(getButton(page, /^1 listening/)).toBeVisible();
  await expect(getNotes(page)).toHaveValue('Can do $2,500 now', { timeout: 2000 });
});

test("the principal's disclosure is logged", async ({ page, staffPage }) => {
  const { principal, calls } = await startListenedCall(page, staffPage);

  await getButton(page, "I've told them").click();

  await expect(getButton(page, "I've told them")).toBeHidden();
  const { listeners } = await principal.request(
    'GET',
    `/attempts/${(await findLiveCall(calls[0])).attemptId}`,
  );
  expect(listeners).toMatchObject([{ disclosedAt: expect.any(String) }]);
});

test('a listener whom the principal removes is told so', async ({ page, staffPage }) => {
  const { staff, calls } = await startListenedCall(page, staffPage);

  await getButton(page, /^1 listening/).click();
  await getButton(page, `Remove ${staff.displayName}`).click();

  await expect(getText(staffPage, "You're no longer listening")).toBeVisible();
  expect(await findLiveCall(calls[0])).toMatchObject({ listenerIds: [] });
});

test('a listener follows the session to the next call with no tap', async ({ page, staffPage }) => {
  const { staff, calls } = await startListenedCall(page, staffPage);
  await saveDeclined(page);
  await expect(getText(staffPage, /^Waiting for .* next call$/)).toBeVisible();

  await connectCall(page, calls[1]);

  await expect(getHeading(staffPage, 'Daniel Brandt')).toBeVisible();
  await expect.poll(() => findLiveCall(calls[1])).toMatchObject({ listenerIds: [staff.id] });
});

test("a listener's result moves the principal to the next call", async ({ page, staffPage }) => {
  const team = await startListenedCall(page, staffPage);

  await getButton(staffPage, 'Result').click();
  await getOption(staffPage, 'Pledged').click();
  await getButton(staffPage, 'End call & save').click();

  await expect(getHeading(page, 'Daniel Brandt')).toBeVisible();
  expect(await fetchAttempts(team, team.calls[0])).toMatchObject([
    { outcome: 'pledged', callerId: team.principal.id },
  ]);
});

test('staff finish their notes after the principal has saved', async ({ page, staffPage }) => {
  const team = await startListenedCall(page, staffPage);
  await getNotes(staffPage).fill('Not now.');
  await saveDeclined(page);
  await expect(getText(staffPage, /Saved as Declined/)).toBeVisible();

  await getNotes(staffPage).pressSequentially(' Ask in May.');

  await expect
    .poll(() => fetchAttempts(team, team.calls[0]))
    .toMatchObject([{ outcome: 'declined', notes: 'Not now. Ask in May.' }]);
});

test('the cursor keeps its position when a teammate types before it', async ({ page, staffPage }) => {
  await startListenedCall(page, staffPage);
  await getNotes(page).pressSequentially('Lunch Feb');
  for (let index = 0; index < ' Feb'.length; index += 1) await page.keyboard.press('ArrowLeft');
  await expect(getNotes(staffPage)).toHaveValue('Lunch Feb');
  await getNotes(staffPage).fill('Warm. Lunch Feb');
  await expect(getNotes(page)).toHaveValue('Warm. Lunch Feb');

  await page.keyboard.type(' in');

  await expect(getNotes(page)).toHaveValue('Warm. Lunch in Feb');
});

test('notes typed offline reach the principal after a reconnect', async ({ page, staffPage }) => {
  let isOffline = false;
  const sockets = [];
  // `setOffline` does not close a WebSocket that is already open.
  await staffPage.routeWebSocket(/\/live$/, (socket) => {
    if (isOffline) return socket.close();
    sockets.push(socket);
    socket.connectToServer();
  });
  await startListenedCall(page, staffPage);
  isOffline = true;
  await staffPage.context().setOffline(true);
  await Promise.all(sockets.map((socket) => socket.close()));
  await getNotes(staffPage).fill('Typed in the elevator');
  await expect(getText(staffPage, '1 change waiting to send')).toBeVisible();
  await expect(getNotes(page)).toHaveValue('');

  isOffline = false;
  await staffPage.context().setOffline(false);

  await expect(getNotes(page)).toHaveValue('Typed in the elevator');
});

test('Ring my phone calls the verified number, and the call outlives a restart', async ({ page }) => {
  const { principal, calls } = await createCallingTeam(DONORS);
  await openDialer(page, principal);
  await getButton(page, 'How you call: In the app').click();
  await page.getByRole('radio', { name: /^Ring my phone/ }).click();
  const { e164, code } = await requestPhoneCode(page);
  await page.getByRole('textbox').fill(code);
  await expect(getText(page, 'The phone we ring')).toBeVisible();
  await getButton(page, 'Back').click();
  await connectCall(page, calls[0]);

  await page.reload();
  await page.getByRole('switch', { name: 'Mute' }).click();

  await expect(page.getByRole('timer')).toBeVisible();
  await expect
    .poll(() => findLiveCall(calls[0]))
    .toMatchObject({ callerLine: { e164 }, isCallerMuted: true });
});

test('Redial after a dropped call keeps the notes', async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  await connectCall(page, team.calls[0]);
  await getNotes(page).fill('Leaning yes');
  await emitCallEvent(team.calls[0], { type: 'ended', reason: 'dropped' });

  await getButton(page, 'Redial').click();

  await expect(page.getByRole('timer')).toBeVisible();
  const { attemptId } = await findLiveCall(team.calls[0]);
  expect(await team.principal.request('GET', `/attempts/${attemptId}`)).toMatchObject({
    notes: 'Leaning yes',
  });
});

import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam, requestApi } from '../support/api';
import { captureScreen, getButton, getText, openApp } from '../support/app';

const NAMES = ['Miriam Okafor', 'Maximiliana Featherstonehaugh-Villalobos', 'Daniel Brandt'];
const RESULT_ROUTE = '**/attempts/*/result';

let serverTime;

test.beforeEach(async () => {
  serverTime = (await requestApi('GET', '/dev/clock')).time;
});

function buildWrite(type, call, payload) {
  return {
    id: randomUUID(),
    type,
    campaignId: call.campaignId,
    subject: `${call.contact.firstName} ${call.contact.lastName}`,
    payload: { callId: call.id, contactId: call.contactId, ...payload },
    createdAt: serverTime,
    refusal: null,
  };
}

function buildPledgeWrite(call) {
  const result = {
    callId: call.id,
    outcome: 'pledged',
    pledgeCents: 250_000,
    notes: 'Can do $2,500 now, the rest after the primary.',
    startedAt: serverTime,
  };
  return buildWrite('saveResult', call, { attemptId: randomUUID(), result });
}

/** Opens the Home of `member` with `writes` in the device's queue. */
async function openWithQueue(page, member, writes) {
  await page.addInitScript(
    ([key, text]) => localStorage.setItem(key, text),
    [`queue:${member.id}`, JSON.stringify({ version: 1, writes })],
  );
  await openApp(page, member);
  await expect(getText(page, 'In queue')).toBeVisible();
}

test('waiting changes', async ({ page, context }) => {
  const { principal } = await createTeam();
  const { calls } = await createSessionWithCalls(principal, NAMES);
  const json = { error: { code: 'internal_error', message: 'simulated failure' } };
  await page.route(RESULT_ROUTE, (route) => route.fulfill({ status: 500, json }));
  await openWithQueue(page, principal, calls.slice(0, 2).map(buildPledgeWrite));
  await expect(getButton(page, '2 results waiting to send')).toBeVisible();
  await captureScreen(page, 'sync-banner-waiting');

  await context.setOffline(true);
  await expect(getButton(page, /^No connection · 2 results/)).toBeVisible();
  await captureScreen(page, 'sync-banner-offline');
  await getButton(page, /^No connection/).click();
  await expect(getText(page, /^Keep working/)).toBeVisible();
  await captureScreen(page, 'sync-offline');

  await context.setOffline(false);
  await expect(getButton(page, 'Send now')).toBeVisible();
  await captureScreen(page, 'sync-waiting');

  await page.unroute(RESULT_ROUTE);
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  await captureScreen(page, 'sync-empty');
});

test('refused changes', async ({ page }) => {
  const { principal } = await createTeam();
  const { calls } = await createSessionWithCalls(principal, NAMES);
  const [miriam, maximiliana, daniel] = calls;
  await principal.request('DELETE', `/calls/${daniel.id}`);
  await openWithQueue(page, principal, [
    buildWrite('updateContact', maximiliana, { patch: { email: 'max@example' } }),
    buildWrite('updateContact', maximiliana, { patch: { employer: 'Lakeview Health' } }),
    buildWrite('updateCall', daniel, { patch: { prepNotes: 'Ask how the move went.' } }),
    buildWrite('updateCall', miriam, { patch: { askCents: 350_000 } }),
  ]);
  await expect(getButton(page, '2 changes not saved')).toBeVisible();
  await captureScreen(page, 'sync-banner-refused');

  await getButton(page, '2 changes not saved').click();
  await expect(getButton(page, 'Discard')).toHaveCount(2);
  await captureScreen(page, 'sync-refused');

  await getButton(page, 'Discard').last().click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'sync-discard');
});

test('conflicting result', async ({ page }) => {
  const { principal, staff } = await createTeam();
  const { calls } = await createSessionWithCalls(principal, NAMES);
  const write = buildPledgeWrite(calls[0]);
  await staff.request('PUT', `/attempts/${write.payload.attemptId}/result`, {
    callId: calls[0].id,
    outcome: 'pledged',
    pledgeCents: 100_000,
  });
  await openWithQueue(page, principal, [write]);
  await getButton(page, '1 result not saved').click();
  await expect(getButton(page, 'Use mine')).toBeVisible();
  await captureScreen(page, 'sync-conflict');
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { campaigns } from '../../src/db/schema/campaigns.js';
import { generatePhoneNumber, saveResult } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createConversation, MORNING_TIME, NIGHT_TIME, runJobsAfter } from './textHelpers.js';

const server = setUpTestServer();
const MINUTE_MS = 60_000;

function cutLink() {
  server.kannel.isLinkUp = false;
  const restoreLink = () => void (server.kannel.isLinkUp = true);
  onTestFinished(restoreLink);
  return restoreLink;
}

function spyOnSms(methodName) {
  const spy = vi.spyOn(server.sms, methodName);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('composing', () => {
  it('sends from the caller ID, with the opt-out line on the first text only', async () => {
    const { campaign, sendText, listSubmissions } = await createConversation(server);
    await sendText({ body: 'One' });
    await sendText({ body: 'Two' });
    expect(listSubmissions()).toMatchObject([
      { from: campaign.callerIdE164, body: 'Two' },
      { body: 'One\nReply STOP to opt out' },
    ]);
  });

  it('fills in every merge field', async () => {
    const { owner, principal, call, sendText } = await createConversation(server);
    await owner.patch(`/campaigns/${owner.campaignId}`, { donationUrl: 'https://example.com/give' });
    await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 25_050 });
    const { body } = await sendText({ body: '{first_name} {ask} {pledge} {principal_name} {donate_link}' });
    expect(body).toContain('Miriam $1,000 $250.50 Elena Alvarez https://example.com/give');
  });

  it('names each merge field with no value', async () => {
    const { postText } = await createConversation(server);
    const { body } = await postText({ body: '{first_name} {pledge} {constructor}' });
    expect(body.error).toMatchObject({
      code: 'merge_field_missing',
      details: { fieldNames: ['pledge', 'constructor'] },
    });
  });

  it.each([
    [1508, 201],
    [1509, 422],
  ])('counts the opt-out line in the 10 segments: %i characters give %i', async (length, status) => {
    const { postText } = await createConversation(server);
    expect((await postText({ body: 'a'.repeat(length) })).status).toBe(status);
  });

  it('submits a text outside GSM-7 as UCS-2', async () => {
    const { sendText, listSubmissions } = await createConversation(server);
    await sendText({ body: 'It’s me' });
    expect(listSubmissions()[0].coding).toBe(2);
  });

  it('sends one text for concurrent requests with one id', async () => {
    const { postText, listSubmissions } = await createConversation(server);
    const id = randomUUID();
    const responses = await Promise.all([postText({ id }), postText({ id })]);
    await server.runDueJobs();
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
    expect(listSubmissions()).toHaveLength(1);
  });

  it("refuses the id of another campaign's text", async () => {
    const { id } = await (await createConversation(server)).sendText();
    expect((await (await createConversation(server)).postText({ id })).status).toBe(422);
  });

  it('keeps the text and the numbers out of job payloads', async () => {
    const { postText, reply, e164 } = await createConversation(server);
    await postText({ body: 'Confidential' });
    await reply('Confidential');
    const { rows } = await server.database.$client.query('select payload from graphile_worker._private_jobs');
    expect(rows.length).toBeGreaterThan(0);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Confidential|${e164.slice(1)}`));
  });
});

describe('refusals', () => {
  it('refuses an unverified caller ID', async () => {
    const { campaign, postText } = await createConversation(server);
    await server.database
      .update(campaigns)
      .set({ callerIdVerified: false })
      .where(eq(campaigns.id, campaign.id));
    expect((await postText()).body.error.code).toBe('caller_id_unverified');
  });

  it('refuses and reports a caller ID that is not routed', async () => {
    const { campaign, staff, postText } = await createConversation(server);
    spyOnSms('isNumberRouted').mockReturnValue(false);
    expect((await postText()).body.error.code).toBe('number_not_routed');
    expect((await staff.get(`/campaigns/${campaign.id}/texting`)).body.unavailableReason).toBe(
      'number_not_routed',
    );
  });

  it('refuses a number that the contact no longer has', async () => {
    const { staff, call, getThread } = await createConversation(server);
    const thread = await getThread();
    await staff.patch(`/contacts/${call.contactId}`, { phones: [{ e164: generatePhoneNumber() }] });
    const { body } = await staff.post(`/threads/${thread.id}/texts`, { body: 'Hello' });
    expect(body.error.code).toBe('number_obsolete');
  });

  it('allows an answer to a reply from a wrong number', async () => {
    const { staff, call, reply, getThread } = await createConversation(server);
    const thread = await getThread();
    await reply('Who is this?');
    await saveResult(staff, call, { outcome: 'wrong_number' });
    expect((await staff.post(`/threads/${thread.id}/texts`, { body: 'Sorry' })).status).toBe(201);
  });

  it('needs a confirmation outside calling hours', async () => {
    const { postText, sendText } = await createConversation(server);
    await server.clock.setTime(NIGHT_TIME);
    expect((await postText()).body.error.code).toBe('outside_calling_hours');
    expect((await sendText({ isOutsideHoursConfirmed: true })).status).toBe('sent');
  });
});

describe('while the carrier link is down', () => {
  it('keeps a text queued, then sends it once', async () => {
    const { sendText, listSubmissions } = await createConversation(server);
    const restoreLink = cutLink();
    expect((await sendText()).status).toBe('queued');
    restoreLink();
    await runJobsAfter(server, MINUTE_MS);
    await runJobsAfter(server, 10 * MINUTE_MS);
    expect(listSubmissions()).toHaveLength(1);
  });

  it('fails a queued text whose contact has opted out', async () => {
    const { sendText, reply, listTexts, listSubmissions } = await createConversation(server);
    const restoreLink = cutLink();
    await sendText();
    await reply('STOP');
    restoreLink();
    await runJobsAfter(server, MINUTE_MS);
    expect(listSubmissions()).toEqual([]);
    expect((await listTexts())[1]).toMatchObject({ status: 'failed', failureReason: 'opted_out' });
  });

  it('fails a queued text whose number has been flagged as wrong', async () => {
    const { staff, call, sendText } = await createConversation(server);
    const restoreLink = cutLink();
    const { threadId } = await sendText();
    await saveResult(staff, call, { outcome: 'wrong_number' });
    restoreLink();
    await runJobsAfter(server, MINUTE_MS);
    expect((await staff.get(`/threads/${threadId}/texts`)).body.items).toMatchObject([
      { status: 'failed', failureReason: 'rejected', providerId: null },
    ]);
  });

  it.each([false, true])(
    'holds a text until morning if isOutsideHoursConfirmed was %s hours ago',
    async (isOutsideHoursConfirmed) => {
      const { sendText, listSubmissions } = await createConversation(server);
      const restoreLink = cutLink();
      await sendText({ isOutsideHoursConfirmed });
      restoreLink();
      await server.clock.setTime(NIGHT_TIME);
      await server.runDueJobs();
      expect(listSubmissions()).toEqual([]);
      await server.clock.setTime(MORNING_TIME);
      await server.runDueJobs();
      expect(listSubmissions()).toHaveLength(1);
    },
  );

  it('fails a text after a day', async () => {
    const { sendText, getLastText } = await createConversation(server);
    cutLink();
    await sendText();
    await runJobsAfter(server, 25 * 60 * MINUTE_MS);
    expect((await getLastText()).failureReason).toBe('expired');
  });
});

describe('receipts', () => {
  it.each([
    [['delivered', 'sent'], 'delivered'],
    [['delivered', 'delivered', 'failed'], 'delivered'],
    [['failed', 'sent'], 'failed'],
    [['failed', 'delivered'], 'delivered'],
  ])('%j leave the text %s', async (receipts, expectedStatus) => {
    const { sendText, getLastText } = await createConversation(server);
    const { providerId } = await sendText();
    for (const status of receipts) await server.kannel.sendReceipt(providerId, status);
    expect((await getLastText()).status).toBe(expectedStatus);
  });

  it('does not repeat a submission whose outcome is unknown', async () => {
    const { sendText, getLastText, listSubmissions } = await createConversation(server);
    spyOnSms('send').mockRejectedValueOnce(new Error('timeout'));
    await sendText();
    await runJobsAfter(server, 10 * MINUTE_MS);
    expect(listSubmissions()).toEqual([]);
    expect((await getLastText()).failureReason).toBe('unconfirmed');
  });

  it("retries a failed text once, and ignores the first submission's receipt", async () => {
    const { principal, sendText, getLastText, listSubmissions } = await createConversation(server);
    const { id, threadId, providerId } = await sendText();
    await server.kannel.sendReceipt(providerId, 'failed');
    const retry = () => principal.post(`/threads/${threadId}/texts/${id}/retry`, {});
    await Promise.all([retry(), retry()]);
    await server.runDueJobs();
    await server.kannel.sendReceipt(providerId, 'failed');
    expect(listSubmissions()).toHaveLength(2);
    expect((await getLastText()).status).toBe('sent');
  });
});

import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { campaigns } from '../../src/db/schema/campaigns.js';
import { createCall, createOtherPrincipal, createTeam, generatePhoneNumber } from '../support/factories.js';
import { getCall } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { createConversation } from './textHelpers.js';

const pushes = [];
const pushSender = {
  async send({ token }, message) {
    pushes.push({ token, ...message });
    return 'sent';
  },
};
const server = setUpTestServer({ adapters: { pushSender } });

const listThreads = async (member) =>
  (await member.get(`/campaigns/${member.campaignId}/threads`)).body.items;
const getUnreadCount = async (member) =>
  (await member.get(`/campaigns/${member.campaignId}/texting`)).body.unreadCount;
const isDoNotCall = async ({ staff, call }) => (await getCall(staff, call)).contact.doNotCall;

describe('a reply', () => {
  it.each([
    ['get', '/sms/receipts'],
    ['post', '/sms/inbound'],
  ])('needs the callback password for %s %s', async (method, path) => {
    const headers = { authorization: `Basic ${btoa('kannel:wrong')}` };
    expect((await server.anonymous[method](`${path}?id=${randomUUID()}`, undefined, headers)).status).toBe(
      401,
    );
  });

  it('is stored once if its callback repeats', async () => {
    const { reply, listTexts } = await createConversation(server);
    const id = randomUUID();
    await Promise.all([reply('Yes', { id }), reply('Yes', { id })]);
    expect(await listTexts()).toHaveLength(1);
  });

  it('is decoded from UCS-2, with a number that has no +', async () => {
    const { reply, e164, getLastText } = await createConversation(server);
    await reply('Sí 🎉', { isUnicode: true, from: e164.slice(1) });
    expect((await getLastText()).body).toBe('Sí 🎉');
  });

  it('is unread for each user until they read it', async () => {
    const { reply, principal, staff, getLastText } = await createConversation(server);
    await reply('One');
    const { threadId, sequence } = await getLastText();
    await reply('Two');
    await principal.put(`/threads/${threadId}/read`, { sequence });
    expect([await getUnreadCount(principal), await getUnreadCount(staff)]).toEqual([1, 2]);
  });

  it('is hidden from another principal', async () => {
    const { reply, campaign, principal } = await createConversation(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    await reply('Yes');
    expect(await listThreads(principal)).toMatchObject([{ unreadCount: 1, lastText: { body: 'Yes' } }]);
    expect(await listThreads(otherPrincipal)).toEqual([]);
    expect(await getUnreadCount(otherPrincipal)).toBe(0);
  });

  it('from an unknown number is shown to staff only', async () => {
    const { reply, principal, staff } = await createConversation(server);
    const from = generatePhoneNumber();
    await reply('Who is this?', { from });
    expect(await listThreads(staff)).toMatchObject([{ e164: from, contact: null }]);
    expect(await listThreads(principal)).toEqual([]);
  });

  it('is pushed, without its text, to the members who see it and have the setting on', async () => {
    const { reply, campaign, owner, principal, staff } = await createConversation(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    for (const member of [owner, principal, staff, otherPrincipal])
      await member.put('/me/push-token', { token: member.id, platform: 'ios' });
    await owner.patch('/me/notification-settings', { isTextReplyEnabled: false });
    await reply('Confidential');
    await server.runDueJobs();
    expect(pushes.map(({ token }) => token).sort()).toEqual([principal.id, staff.id].sort());
    expect(JSON.stringify(pushes)).not.toMatch(/Confidential|Miriam/);
  });
});

describe('opting out', () => {
  it('blocks texts and calls after STOP', async () => {
    const { reply, postText, principal, call } = await createConversation(server);
    await reply('Stop.');
    expect((await postText()).body.error.code).toBe('do_not_call');
    expect((await principal.post(`/calls/${call.id}/dial`, {})).body.error.code).toBe('do_not_call');
  });

  it('applies the STOP of an unknown number to a later contact', async () => {
    const { reply, staff } = await createConversation(server);
    const from = generatePhoneNumber();
    await reply('STOP', { from });
    expect((await createCall(staff, { contact: { phones: [{ e164: from }] } })).contact.doNotCall).toBe(true);
  });

  it('takes a STOP to a former caller ID', async () => {
    const conversation = await createConversation(server);
    await conversation.sendText();
    await server.database
      .update(campaigns)
      .set({ callerIdE164: generatePhoneNumber() })
      .where(eq(campaigns.id, conversation.campaign.id));
    await conversation.reply('STOP');
    expect(await isDoNotCall(conversation)).toBe(true);
  });

  it('applies a STOP to the campaign that has taken over the caller ID', async () => {
    const { campaign, e164, sendText, reply } = await createConversation(server);
    await sendText();
    await server.database
      .update(campaigns)
      .set({ callerIdE164: generatePhoneNumber() })
      .where(eq(campaigns.id, campaign.id));
    const { staff } = await createTeam(server, { callerIdE164: campaign.callerIdE164 });
    const call = await createCall(staff, { contact: { phones: [{ e164 }] } });
    await reply('STOP');
    expect(await isDoNotCall({ staff, call })).toBe(true);
  });

  it('keeps a STOP that preceded the contact when its number is replaced', async () => {
    const { reply, staff } = await createConversation(server);
    const from = generatePhoneNumber();
    await reply('STOP', { from });
    const call = await createCall(staff, { contact: { phones: [{ e164: from }] } });
    await staff.patch(`/contacts/${call.contactId}`, { phones: [{ e164: generatePhoneNumber() }] });
    expect(await isDoNotCall({ staff, call })).toBe(true);
  });

  it.each([
    ['the former number', false],
    ['the current number', true],
  ])(
    'after a STOP from a former number, a START from %s gives doNotCall %s',
    async (sender, expectedValue) => {
      const conversation = await createConversation(server);
      const { staff, call, e164, reply, sendText } = conversation;
      const numbers = { 'the former number': e164, 'the current number': generatePhoneNumber() };
      await sendText();
      await staff.patch(`/contacts/${call.contactId}`, { phones: [{ e164: numbers['the current number'] }] });
      await reply('STOP');
      await reply('START', { from: numbers[sender] });
      expect(await isDoNotCall(conversation)).toBe(expectedValue);
    },
  );

  it('lifts a STOP on START', async () => {
    const conversation = await createConversation(server);
    await conversation.reply('STOP');
    await conversation.reply('START');
    expect(await isDoNotCall(conversation)).toBe(false);
  });

  it("keeps a STOP on a START from the contact's other number", async () => {
    const conversation = await createConversation(server);
    const { staff, call, e164, reply } = conversation;
    const otherNumber = generatePhoneNumber();
    await staff.patch(`/contacts/${call.contactId}`, { phones: [{ e164 }, { e164: otherNumber }] });
    await reply('STOP');
    await reply('START', { from: otherNumber });
    expect(await isDoNotCall(conversation)).toBe(true);
  });

  it("keeps staff's opt-out on START", async () => {
    const conversation = await createConversation(server);
    await conversation.staff.put(`/threads/${(await conversation.getThread()).id}/opt-out`);
    await conversation.reply('START');
    expect(await isDoNotCall(conversation)).toBe(true);
  });

  it('lets staff lift their own opt-out, but not a STOP', async () => {
    const { staff, reply, getThread } = await createConversation(server);
    const path = `/threads/${(await getThread()).id}/opt-out`;
    await staff.put(path);
    await reply('STOP');
    expect((await staff.delete(path)).body.optOutSources).toEqual(['stop']);
  });

  it("answers repeated HELP once, with the campaign's name and number", async () => {
    const { reply, listSubmissions } = await createConversation(server);
    await reply('HELP');
    await reply('help');
    await server.runDueJobs();
    expect(listSubmissions()).toMatchObject([
      { body: expect.stringMatching(/^Alvarez for Senate.*\(312\) 555-/) },
    ]);
  });
});

import { createCallList, requireSuccess } from '../support/factories.js';

/** 22:00 in Chicago, on the day of `TEST_START_TIME`. */
export const NIGHT_TIME = '2031-06-12T03:00:00.000Z';
export const MORNING_TIME = '2031-06-12T13:01:00.000Z';

/** Returns `createCallList`'s result with the contact's `e164` and functions for the texts with that number. */
export async function createConversation(server, callCount) {
  const list = await createCallList(server, callCount);
  const { campaign, call, principal, staff } = list;
  const { e164 } = call.contact.phones[0];
  const postText = (fields) => principal.post(`/calls/${call.id}/text`, { body: 'Hello', ...fields });
  const getThread = async (member = staff) =>
    requireSuccess(await member.put(`/calls/${call.id}/thread`, {}));
  const listTexts = async () =>
    requireSuccess(await staff.get(`/threads/${(await getThread()).id}/texts`)).items;
  return {
    ...list,
    e164,
    postText,
    getThread,
    listTexts,
    getLastText: async () => (await listTexts())[0],
    listSubmissions: () => server.kannel.messages.filter(({ to }) => to === e164),
    /** Sends a text, runs its job and returns it as it is then stored. */
    async sendText(fields) {
      const { id } = requireSuccess(await postText(fields));
      await server.runDueJobs();
      return (await listTexts()).find((text) => text.id === id);
    },
    reply: (body, fields) =>
      server.kannel.sendInboundText({ from: e164, to: campaign.callerIdE164, body, ...fields }),
  };
}

export async function runJobsAfter(server, durationMs) {
  await server.clock.advance(durationMs);
  await server.runDueJobs();
}

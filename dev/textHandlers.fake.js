import { randomUUID } from 'expo-crypto';

const createPage = (items) => ({ items, nextCursor: null });

let textCount = 0;

export function buildThread({ id: callId, contact }, fields) {
  return {
    id: randomUUID(),
    e164: contact.phones[0].e164,
    contact: { id: contact.id, firstName: contact.firstName, lastName: contact.lastName },
    optOutSources: [],
    unreadCount: 0,
    callId,
    lastResult: null,
    timeZones: contact.phones[0].timeZones,
    mergeValues: {
      first_name: contact.firstName,
      ask: null,
      pledge: null,
      principal_name: null,
      donate_link: null,
    },
    optOutFooter: null,
    ...fields,
  };
}

export function buildText(thread, fields) {
  textCount += 1;
  return {
    id: randomUUID(),
    threadId: thread.id,
    contactId: thread.contact?.id ?? null,
    sequence: textCount,
    direction: 'out',
    body: 'Hello',
    status: 'queued',
    failureReason: null,
    senderId: null,
    senderName: null,
    isAutomatic: false,
    providerId: null,
    createdAt: new Date().toISOString(),
    sentAt: null,
    ...fields,
  };
}

/** Returns the handlers of the text routes. `records.texts` is latest first. */
export function createTextHandlers(records) {
  const findThread = (id) => records.threads.find((thread) => thread.id === id);
  const listTexts = (threadId) => records.texts.filter((text) => text.threadId === threadId);

  function openCallThread({ id }) {
    if (!records.threads.some(({ callId }) => callId === id))
      records.threads.push(buildThread(records.calls.find((call) => call.id === id)));
    return records.threads.find(({ callId }) => callId === id);
  }

  function storeText(thread, { id, body }) {
    records.texts.unshift(buildText(thread, { id, body }));
    return records.texts[0];
  }

  function summarizeThread({ id, e164, contact, optOutSources, unreadCount }) {
    return { id, e164, contact, optOutSources, unreadCount, lastText: listTexts(id)[0] };
  }

  return {
    getTextingStatus: () => ({
      unavailableReason: null,
      unreadCount: records.threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
    }),
    listThreads: () => createPage(records.threads.map(summarizeThread).filter(({ lastText }) => lastText)),
    openCallThread,
    getThread: ({ id }) => findThread(id),
    listTexts: ({ id }) => createPage(listTexts(id)),
    sendCallText: ({ id, body }) => storeText(openCallThread({ id }), body),
    sendThreadText: ({ id, body }) => storeText(findThread(id), body),
    markThreadRead({ id }) {
      findThread(id).unreadCount = 0;
    },
    optOutThread: ({ id }) => Object.assign(findThread(id), { optOutSources: ['staff'] }),
    liftThreadOptOut: ({ id }) => Object.assign(findThread(id), { optOutSources: [] }),
    listTextTemplates: () => createPage(records.textTemplates),
    saveTextTemplate({ body }) {
      records.textTemplates.push({ id: randomUUID(), ...body });
      return records.textTemplates.at(-1);
    },
  };
}

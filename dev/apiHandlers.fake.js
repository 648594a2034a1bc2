import { buildAttempt, buildCall, buildListener, buildSession } from './records.fake';
import { createTextHandlers } from './textHandlers.fake';

const createPage = (items) => ({ items, nextCursor: null });
const findById = (items, id) => items.find((item) => item.id === id);

/** Returns a handler for each `operationId`. They only read and store `records`; see `createRecords`. */
export function createDefaultHandlers(records) {
  const deletedCalls = [];
  const getCredentials = () => ({ token: 'fake-token', user: records.user });
  const findContact = (id) => records.calls.find((call) => call.contactId === id).contact;
  const listContacts = () => [
    ...new Map(records.calls.map((call) => [call.contactId, call.contact])).values(),
  ];

  function upsertAttempt(id, callId, fields) {
    if (!findById(records.attempts, id))
      records.attempts.push(buildAttempt(findById(records.calls, callId), { id }));
    return Object.assign(findById(records.attempts, id), fields);
  }

  function transferCall(id, source, target) {
    const index = source.findIndex((call) => call.id === id);
    if (index !== -1) target.push(...source.splice(index, 1));
  }

  function listCalls({ query: { sessionId, contactIds } }) {
    if (sessionId === 'inbox')
      return createPage(records.calls.filter((call) => !call.sessionId && call.source === 'extension'));
    const isSelected = (call) =>
      contactIds ? contactIds.includes(call.contactId) : (call.sessionId ?? 'none') === sessionId;
    return createPage(records.calls.filter(isSelected));
  }

  return {
    ...createTextHandlers(records),
    getHealth: () => ({ status: 'ok' }),
    getCapabilities: () => ({ hasTexting: true, voicemailUnavailableReason: null, ...records.capabilities }),
    listVoicemails: () => ({ items: records.voicemails, nextCursor: null }),

    signUp: () => undefined,
    requestPasswordReset: () => undefined,
    signOut: () => undefined,
    signIn: getCredentials,
    verifyEmail: getCredentials,
    resetPassword: getCredentials,

    listCampaigns: () => createPage(records.campaigns),
    listMembers: () => createPage(records.members),
    listReceivedInvitations: () => createPage(records.receivedInvitations),
    listIntegrations: () => ({ isAvailable: true, items: records.integrations }),
    listSyncJobs: ({ query }) => createPage(records.syncJobs[query.group]),
    getUser: () => records.user,
    getHome: () => records.home,

    savePushToken: () => undefined,
    deletePushToken: () => undefined,
    getNotificationSettings: () => records.notificationSettings,
    updateNotificationSettings: ({ body }) => Object.assign(records.notificationSettings, body),

    listSessions({ query: { period = 'open', startFrom, startBefore } }) {
      const getPeriod = ({ status }) => (['done', 'cancelled'].includes(status) ? 'past' : 'open');
      const isSelected = (session) =>
        period === 'all'
          ? session.startAt >= startFrom && session.startAt < startBefore
          : getPeriod(session) === period;
      return createPage(records.sessions.filter(isSelected));
    },
    updateSession: ({ id, body: { callIds, ...fields } }) =>
      Object.assign(findById(records.sessions, id), fields),
    cancelSession: ({ id }) => Object.assign(findById(records.sessions, id), { status: 'cancelled' }),
    getSession: ({ id }) => findById(records.sessions, id),
    createSession({ body: { callIds = [], ...fields } }) {
      const session = buildSession({ ...fields, status: fields.startAt ? 'scheduled' : 'active' });
      records.sessions.push(session);
      for (const callId of callIds) findById(records.calls, callId).sessionId = session.id;
      return session;
    },
    startSession: ({ id }) => Object.assign(findById(records.sessions, id), { status: 'active' }),
    finishSession: ({ id }) => Object.assign(findById(records.sessions, id), { status: 'done' }),

    listCalls,
    createCall({ body: { contactId, contact, isDuplicatePhoneAllowed, ...fields } }) {
      const call = buildCall({ ...fields, contact: contactId ? findContact(contactId) : contact });
      records.calls.push(call);
      return call;
    },
    updateCall: ({ id, body }) => Object.assign(findById(records.calls, id), body),
    deleteCall: ({ id }) => transferCall(id, records.calls, deletedCalls),
    restoreCall({ id }) {
      transferCall(id, deletedCalls, records.calls);
      return findById(records.calls, id);
    },
    assignCalls({ body }) {
      for (const callId of body.callIds) findById(records.calls, callId).sessionId = body.sessionId;
    },

    listPairedBrowsers: () => ({ items: records.pairedBrowsers }),

    listContacts: () => createPage(listContacts()),
    getContact: ({ id }) => findContact(id),
    updateContact({ id, body }) {
      const contact = findContact(id);
      return Object.assign(contact, buildCall({ contact: { ...contact, ...body } }).contact);
    },
    markDoNotCall({ id }) {
      findContact(id).doNotCall = true;
    },
    listContactAttempts({ id, query: { includeUnsaved } }) {
      const isListed = ({ outcome, notes }) => outcome || (includeUnsaved && notes);
      return createPage(records.attempts.filter((attempt) => attempt.contactId === id && isListed(attempt)));
    },

    dialCall: ({ id, body: { attemptId, channel = 'app', e164 = null } }) => ({
      attempt: upsertAttempt(attemptId, id, { channel, e164, state: 'connecting', endedAt: null }),
      audio: { conferenceId: attemptId },
    }),
    getAttempt: ({ id }) => findById(records.attempts, id),
    hangUpAttempt: ({ id }) =>
      upsertAttempt(id, null, {
        state: 'ended',
        endReason: 'caller_hangup',
        endedAt: new Date().toISOString(),
      }),
    discardAttempt: () => undefined,
    sendDigits: () => undefined,
    setCallerMuted: ({ id, body }) => upsertAttempt(id, null, { isCallerMuted: body.isMuted }),
    uploadNotes({ id, body: { text } }) {
      const attempt = findById(records.attempts, id);
      Object.assign(attempt, { notes: text, notesVersion: attempt.notesVersion + 1 });
      const { id: authorId, displayName: authorName } = records.user;
      return { attemptId: id, text, notesVersion: attempt.notesVersion, authorId, authorName };
    },
    saveResult: ({ id, body: { revision = 1, ...result } }) => ({
      attempt: upsertAttempt(id, result.callId, { ...result, revision }),
      call: findById(records.calls, result.callId),
    }),

    joinConference({ id }) {
      const attempt = findById(records.attempts, id);
      attempt.listeners = [buildListener(records.user)];
      return { attempt, audio: attempt.channel === 'device' ? null : { conferenceId: id } };
    },
    leaveConference: () => undefined,

    getUserPhone: () => records.userPhone,
    getLine: () => records.line,
    closeLine() {
      records.line.isOpen = false;
    },
  };
}

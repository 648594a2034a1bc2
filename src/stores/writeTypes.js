import {
  mapAffectedCalls,
  refreshQueries,
  removeCall,
  storeCall,
  storeContact,
  storeSession,
  updateCallLists,
} from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import * as attemptsApi from '../api/services/attemptsApi';
import * as callsApi from '../api/services/callsApi';
import * as contactsApi from '../api/services/contactsApi';
import * as sessionsApi from '../api/services/sessionsApi';
import * as textsApi from '../api/services/textsApi';
import {
  previewCallMove,
  previewCallPatch,
  previewCallRestore,
  previewContactPatch,
  previewDiscard,
  previewResult,
} from './writePreviews';

const getCallKey = ({ callId }) => `call:${callId}`;
const getAttemptKey = ({ attemptId }) => `attempt:${attemptId}`;
const getSessionKey = ({ sessionId }) => `session:${sessionId}`;
const previewDoNotCall = (calls, { contactId }) =>
  previewContactPatch(calls, { contactId, patch: { doNotCall: true } });

/**
 * The writes that work offline. Type names and payloads are stored on the device.
 *
 * - `getRecordKey(payload)`: writes with the same key are sent in order
 * - `getDependencyKey(payload)`: the key of another record whose writes must be accepted first
 * - `send(payload, campaignId)`: must be idempotent
 * - `preview(calls, payload, filter)`: returns a call list as it will be once the write is accepted
 * - `storeResponse(queryClient, response, write)`: updates the cache
 */
export const WRITE_TYPES = {
  // { attemptId, contactId, result: ResultInput }
  saveResult: {
    getRecordKey: getAttemptKey,
    getDependencyKey: ({ result }) => `new-call:${result.callId}`,
    send: ({ attemptId, result }) => attemptsApi.saveResult(attemptId, result),
    preview: previewResult,
    storeResponse(queryClient, { attempt, call }) {
      queryClient.setQueryData(queryKeys.attempt(attempt.campaignId, attempt.id), attempt);
      if (call) storeCall(queryClient, call);
      else removeCall(queryClient, attempt.campaignId, attempt.callId);
    },
  },
  // { attemptId, text, clientId }
  saveNotes: {
    getRecordKey: getAttemptKey,
    send: ({ attemptId, text, clientId }) => attemptsApi.uploadNotes(attemptId, { text, clientId }),
  },
  // { attemptId, callId }
  discardAttempt: {
    getRecordKey: getAttemptKey,
    // The attempt does not exist if its dial request never arrived.
    send: ({ attemptId }) =>
      attemptsApi.discardAttempt(attemptId).catch((error) => {
        if (error.status !== 404) throw error;
      }),
    preview: previewDiscard,
    storeResponse: (queryClient, response, { campaignId, payload }) =>
      updateCallLists(queryClient, campaignId, (calls) => previewDiscard(calls, payload)),
  },
  // { callId, contactId }: the call for a result that is logged for a contact who has no open call.
  createCall: {
    getRecordKey: ({ callId }) => `new-call:${callId}`,
    send: ({ callId, contactId }, campaignId) => callsApi.createCall(campaignId, { id: callId, contactId }),
  },
  // { callId, contactId, patch: CallPatch }
  updateCall: {
    getRecordKey: getCallKey,
    send: ({ callId, patch }) => callsApi.updateCall(callId, patch),
    preview: previewCallPatch,
    storeResponse: storeCall,
  },
  // { callId, afterCallId }
  moveCall: {
    getRecordKey: ({ callId }) => `position:${callId}`,
    send: ({ callId, afterCallId }) => callsApi.moveCall(callId, afterCallId),
    preview: previewCallMove,
    storeResponse(queryClient, { position, isListRenumbered }, { campaignId, payload }) {
      if (isListRenumbered) return refreshQueries(queryClient, { queryKey: queryKeys.callLists(campaignId) });
      updateCallLists(queryClient, campaignId, (calls) =>
        mapAffectedCalls(
          calls,
          (call) => call.id === payload.callId,
          (call) => ({ ...call, position }),
        ),
      );
    },
  },
  // { callId }
  deleteCall: {
    getRecordKey: getCallKey,
    send: ({ callId }) => callsApi.deleteCall(callId),
    preview: (calls, { callId }) => calls.filter((call) => call.id !== callId),
    storeResponse: (queryClient, response, { campaignId, payload }) =>
      removeCall(queryClient, campaignId, payload.callId),
  },
  // { callId, call: the deleted Call }
  restoreCall: {
    getRecordKey: getCallKey,
    send: ({ callId }) => callsApi.restoreCall(callId),
    preview: previewCallRestore,
    storeResponse: storeCall,
  },
  // { callId, contactId, patch: ContactPatch }. `callId` is the call on which the contact was edited.
  updateContact: {
    getRecordKey: ({ contactId }) => `contact:${contactId}`,
    send: ({ contactId, patch }) => contactsApi.updateContact(contactId, patch),
    preview: previewContactPatch,
    storeResponse: storeContact,
  },
  // { contactId }
  markDoNotCall: {
    getRecordKey: ({ contactId }) => `opt-out:${contactId}`,
    send: ({ contactId }) => contactsApi.markDoNotCall(contactId),
    preview: previewDoNotCall,
    storeResponse: (queryClient, response, { campaignId, payload }) =>
      updateCallLists(queryClient, campaignId, (calls) => previewDoNotCall(calls, payload)),
  },
  // { callId, contactId, message: CallTextInput, confirmedUntil: epoch milliseconds }
  sendText: {
    getRecordKey: ({ message }) => `text:${message.id}`,
    getDependencyKey: ({ callId }) => `new-call:${callId}`,
    send: ({ callId, message, confirmedUntil }) =>
      textsApi.sendCallText(callId, { ...message, isOutsideHoursConfirmed: Date.now() < confirmedUntil }),
  },
  // { sessionId }
  startSession: {
    getRecordKey: getSessionKey,
    send: ({ sessionId }) => sessionsApi.startSession(sessionId),
    sessionStatus: 'active',
    storeResponse: storeSession,
  },
  // { sessionId }
  finishSession: {
    getRecordKey: getSessionKey,
    send: ({ sessionId }) => sessionsApi.finishSession(sessionId),
    sessionStatus: 'done',
    storeResponse: storeSession,
  },
};

/** A refused result or opt-out still shows, so that its contact is not called again meanwhile. */
const isPreviewed = (write) => !write.refusal || ['saveResult', 'markDoNotCall'].includes(write.type);

/** Returns `calls`, the list with `filter`, with the unsent `writes` applied. */
export function previewCalls(calls, filter, writes) {
  return writes
    .filter((write) => WRITE_TYPES[write.type].preview && isPreviewed(write))
    .reduce((previewed, write) => WRITE_TYPES[write.type].preview(previewed, write.payload, filter), calls);
}

/** Returns `session` with the status that the unsent `writes` give it. */
export function previewSession(session, writes) {
  const lastWrite = writes.findLast((write) => write.payload.sessionId === session.id && isPreviewed(write));
  return lastWrite ? { ...session, status: WRITE_TYPES[lastWrite.type].sessionStatus } : session;
}

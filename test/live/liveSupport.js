import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildAttempt } from '../../dev/records.fake';
import { getFullName } from '../../src/utils/names';
import { createSessionApi, renderCallingApp, waitForStep } from '../dialer/dialerSupport';

const CALLER = { callerId: randomUUID(), callerName: 'Rosa Quintero' };

export const getNotes = () => screen.getByLabelText('Notes');

export async function emitEvent(api, event) {
  await act(async () => api.emitEvent(event));
  await waitForStep();
}

/** Stores a connected call of another user to `call`, lists it on Home, and returns its attempt. */
export function addLiveAttempt(api, call, fields) {
  const connectedAt = new Date().toISOString();
  const attempt = buildAttempt(call, {
    ...CALLER,
    channel: 'app',
    state: 'connected',
    connectedAt,
    endedAt: null,
    ...fields,
  });
  const {
    id: attemptId,
    callId,
    sessionId,
    contactId,
    principalId,
    callerId,
    callerName,
    channel,
    state,
  } = attempt;
  api.records.attempts.push(attempt);
  api.records.home.staff.liveCalls = [
    {
      ...{
        attemptId,
        callId,
        sessionId,
        contactId,
        principalId,
        callerId,
        callerName,
        channel,
        state,
        connectedAt,
      },
      contactName: getFullName(call.contact),
      askCents: call.askCents,
      listenerCount: 0,
    },
  ];
  return attempt;
}

/** Adds the caller's call to Daniel Brandt and announces it. */
export async function startNextCall(api, fields) {
  const attempt = addLiveAttempt(api, api.records.calls[1], fields);
  await emitEvent(api, { type: 'attempt.started', attemptId: attempt.id, callerId: attempt.callerId });
  return attempt;
}

/** Returns a staff member's API in which Miriam Okafor is on a live call with `attemptFields`. */
export function createLiveApi(attemptFields) {
  const api = createSessionApi({ role: 'staff' });
  addLiveAttempt(api, api.records.calls[0], attemptFields);
  return api;
}

export async function openListen(api = createLiveApi()) {
  const app = await renderCallingApp(api);
  await app.pressButton(/^(Listen|Take notes): Miriam Okafor$/);
  return app;
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

/** Longer than the time for which a new step of the Dialer ignores touches. */
const STEP_DURATION_MS = 600;

export const TWO_PHONES = [{}, { label: 'Work', e164: '+13125550178' }];

export const getButton = (name) => screen.getByRole('button', { name });
export const getOption = (name) => screen.getByRole('radio', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });
export const getSavedResults = (api) => api.getRequests('saveResult').map(({ body }) => body);

export async function waitForStep() {
  await advanceTime(10);
  await advanceTime(STEP_DURATION_MS);
}

/** Returns an API with a session of Miriam Okafor (`call`), Daniel Brandt (`secondCall`) and Priya Raman. */
export function createSessionApi({
  call = {},
  secondCall = {},
  session: sessionFields,
  ...recordFields
} = {}) {
  const session = buildSession({ callCount: 3, pendingCount: 3, ...sessionFields });
  const calls = [
    call,
    {
      askCents: 100_000,
      ...secondCall,
      contact: { firstName: 'Daniel', lastName: 'Brandt', ...secondCall.contact },
    },
    { contact: { firstName: 'Priya', lastName: 'Raman' } },
  ].map((fields) => buildCall({ sessionId: session.id, ...fields }));
  return createApi({ sessions: [session], calls, ...recordFields });
}

/** Returns the result of `renderApp`, with actions that wait until the next step accepts touches. */
export async function renderCallingApp(api, options) {
  const app = await renderApp(api, options);
  await waitForStep();

  async function pressButton(name) {
    await app.user.press(getButton(name));
    await waitForStep();
  }

  return {
    ...app,
    api,
    pressButton,
    selectOption: (name) => app.user.press(getOption(name)),
    enterText: (label, text) => fireEvent.changeText(screen.getByLabelText(label), text),
    turnOnSwitch: (label) => fireEvent(screen.getByLabelText(label), 'valueChange', true),

    /** Changes the latest attempt on the server and announces it over the socket. */
    async updateAttempt(fields) {
      const attempt = Object.assign(api.records.attempts.at(-1), fields);
      await act(async () => api.emitEvent({ type: 'attempt.changed', attemptId: attempt.id }));
      await waitForStep();
    },
  };
}

export async function openDialer(api = createSessionApi(), options) {
  const app = await renderCallingApp(api, options);
  await app.pressButton('Start call time');
  return app;
}

export async function openConnectedCall(api) {
  const app = await openDialer(api);
  await app.pressButton('Call');
  await app.updateAttempt({ state: 'connected', connectedAt: new Date().toISOString() });
  return app;
}

export async function openResult(outcomeLabel, api) {
  const app = await openDialer(api);
  await app.pressButton('Log result');
  await app.selectOption(outcomeLabel);
  return app;
}

export function getEndedFields(endReason, state = 'ended') {
  return { state, endReason, endedAt: new Date().toISOString() };
}

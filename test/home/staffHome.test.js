import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildCall, buildCampaign, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

it('runs the timer of a live call', async () => {
  const liveCall = {
    attemptId: randomUUID(),
    callId: randomUUID(),
    sessionId: null,
    contactName: 'Miriam Okafor',
    callerName: 'Elena Alvarez',
    askCents: 350_000,
    callerId: randomUUID(),
    principalId: null,
    contactId: randomUUID(),
    state: 'connected',
    channel: 'app',
    listenerCount: 0,
    connectedAt: new Date(Date.now() - 134_000).toISOString(),
  };
  await renderApp(createApi({ role: 'staff', home: { hasCalls: true, staff: { liveCalls: [liveCall] } } }));
  expect(screen.getByText('Live now · 02:14')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByText('Live now · 02:15')).toBeOnTheScreen();
});

it('lists each open session with its progress', async () => {
  const session = buildSession({ callCount: 24, calledCount: 9, pledgedCents: 825_000 });
  await renderApp(createApi({ role: 'staff', sessions: [session] }));

  expect(
    screen.getByRole('button', { name: /^End-of-quarter push.*9 of 24 called, \$8,250 pledged$/ }),
  ).toBeOnTheScreen();
});

it('prompts to import or add calls in an empty campaign', async () => {
  await renderApp(createApi({ role: 'staff' }));

  expect(screen.getByRole('heading', { name: 'Who will you call first?' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a call' })).toBeOnTheScreen();
});

describe('for an owner who makes calls', () => {
  function renderOwnerHome(campaignPledgedCents) {
    const session = buildSession();
    const home = {
      principal: { pledgedTodayCents: 250_000 },
      staff: { pledgedTodayCents: campaignPledgedCents },
    };
    return renderApp(
      createApi({ role: 'owner', sessions: [session], calls: [buildCall({ sessionId: session.id })], home }),
    );
  }

  it('shows equal totals and the next session once', async () => {
    await renderOwnerHome(250_000);

    expect(screen.getAllByText('$2,500')).toHaveLength(1);
    expect(screen.getAllByText('End-of-quarter push')).toHaveLength(1);
  });

  it("adds the campaign's totals if they differ", async () => {
    await renderOwnerHome(400_000);

    expect(screen.getByLabelText('$4,000 Team pledged')).toBeOnTheScreen();
  });
});

it.each([
  ['owner', true, true],
  ['owner', false, false],
  ['staff', true, false],
])(
  'for the role %s with hasTelephony %s, the caller ID notice is %s',
  async (role, hasTelephony, isShown) => {
    const campaigns = [buildCampaign({ role, callerIdVerified: false })];
    await renderApp(createApi({ role, campaigns, capabilities: { hasTelephony } }));

    expect(screen.queryByRole('button', { name: 'Verify caller ID' }) !== null).toBe(isShown);
  },
);

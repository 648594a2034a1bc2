import { fireEvent, screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { createApi, openSidebarItem, renderApp } from '../support/renderApp';
import { buildReceivedInvitation, OTHER_CAMPAIGN } from './teamRecords';

const press = async (user, name) => user.press(await screen.findByRole('button', { name }));

function createInviteeApi(recordFields) {
  const api = createApi({ campaigns: [], receivedInvitations: [buildReceivedInvitation()], ...recordFields });
  function joinCampaign() {
    api.records.receivedInvitations = [];
    api.records.campaigns.push(OTHER_CAMPAIGN);
    return OTHER_CAMPAIGN;
  }
  api.respondWith('acceptInvitation', joinCampaign);
  api.respondWith('redeemInvitationCode', joinCampaign);
  return api;
}

describe('a received invitation', () => {
  it('is the first thing that a user without a campaign sees', async () => {
    await renderApp(createInviteeApi());

    expect(await screen.findByText('Daniel Brandt invited you as staff.')).toBeOnTheScreen();
  });

  it('opens the campaign when accepted', async () => {
    const { user } = await renderApp(createInviteeApi());
    await press(user, 'Accept Brandt for Mayor');

    expect(await screen.findByRole('heading', { name: 'Brandt for Mayor' })).toBeOnTheScreen();
  });

  it('leaves the picker when declined', async () => {
    const api = createInviteeApi();
    api.respondWith('declineInvitation', () => {
      api.records.receivedInvitations = [];
    });
    const { user } = await renderApp(api);
    await press(user, 'Decline Brandt for Mayor');
    await press(user, 'Decline invitation');

    expect(await screen.findByText('No campaigns yet')).toBeOnTheScreen();
  });

  it('explains that it was revoked meanwhile', async () => {
    const api = createInviteeApi();
    api.fail('acceptInvitation', 404, 'invitation_unavailable');
    const { user } = await renderApp(api);
    await press(user, 'Accept Brandt for Mayor');

    expect(await screen.findByText(/no longer open/)).toBeOnTheScreen();
  });

  it("shows none of the previous campaign's donors while the joined one loads", async () => {
    const session = buildSession();
    const { campaigns } = createApi().records;
    const api = createInviteeApi({
      campaigns,
      sessions: [session],
      calls: [buildCall({ sessionId: session.id })],
    });
    const { user } = await renderApp(api);
    await screen.findByText('Miriam Okafor');
    api.delay('getHome', 10_000);
    await openSidebarItem(user, /Switch campaign/);
    await press(user, 'Accept Brandt for Mayor');
    await screen.findByRole('heading', { name: 'Brandt for Mayor' });

    expect(screen.queryByText('Miriam Okafor', { includeHiddenElements: true })).toBeNull();
  });
});

describe('an invitation code', () => {
  async function submitCode(api) {
    const { user } = await renderApp(api);
    await press(user, 'Enter an invitation code');
    fireEvent.changeText(screen.getByLabelText('Invitation code'), '7KQM-X2FD-9RTB');
    await press(user, 'Join campaign');
  }

  it('opens the campaign for a user who was invited at another address', async () => {
    await submitCode(createInviteeApi({ receivedInvitations: [] }));

    expect(await screen.findByRole('heading', { name: 'Brandt for Mayor' })).toBeOnTheScreen();
  });

  it.each([
    ['wrong_code', /isn't right/],
    ['expired_code', /has expired/],
  ])('stays in its field with the error %s', async (fieldCode, expectedMessage) => {
    const api = createInviteeApi();
    api.fail('redeemInvitationCode', 422, 'validation_failed', { fields: { code: fieldCode } });
    await submitCode(api);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('7KQM-X2FD-9RTB');
  });
});

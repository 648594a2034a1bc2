import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApiError } from '../../dev/api.fake';
import { buildCampaign } from '../../dev/records.fake';
import { createApi, openSidebarItem, renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Denver' }] }));

const NEW_CAMPAIGN = buildCampaign({
  id: '33333333-3333-4333-8333-333333333333',
  name: 'Brandt for Mayor',
  role: 'owner',
  callerIdVerified: false,
});

function createApiForCreation(recordFields = { campaigns: [] }) {
  const api = createApi(recordFields);
  api.respondWith('createCampaign', () => {
    api.records.campaigns.push(NEW_CAMPAIGN);
    return NEW_CAMPAIGN;
  });
  return api;
}

async function submitCampaign(user, phoneText = '(312) 555-0100') {
  fireEvent.changeText(screen.getByLabelText('Campaign name'), NEW_CAMPAIGN.name);
  fireEvent.changeText(screen.getByLabelText('Caller ID number'), phoneText);
  await user.press(screen.getByRole('button', { name: 'Create campaign' }));
}

describe('campaign picker', () => {
  it('opens the chosen campaign', async () => {
    const api = createApi({ campaigns: [buildCampaign(), NEW_CAMPAIGN] });
    const { user } = await renderApp(api, { isCampaignSelected: false });
    await user.press(screen.getByRole('button', { name: /Brandt for Mayor/ }));

    expect(await screen.findByRole('heading', { name: 'Brandt for Mayor' })).toBeOnTheScreen();
  });

  it('goes back when the current campaign is chosen', async () => {
    const { user } = await renderApp(createApi());
    await openSidebarItem(user, /Switch campaign/);
    await user.press(screen.getByRole('radio', { name: /Alvarez for Senate/, checked: true }));

    expect(screen.queryByRole('heading', { name: 'Your campaigns' })).toBeNull();
  });

  it('offers Sign out when there is no page to go back to', async () => {
    await renderApp(createApi(), { isCampaignSelected: false });

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});

describe('creating a campaign', () => {
  it("uses the phone's time zone by default", async () => {
    const api = createApiForCreation();
    await submitCampaign((await renderApp(api)).user);

    expect(api.getRequests('createCampaign')[0].body.timeZone).toBe('America/Denver');
  });

  it('finds a time zone outside the US by its city', async () => {
    const api = createApiForCreation();
    const { user } = await renderApp(api);
    await user.press(screen.getByRole('button', { name: 'Time zone: Mountain Time' }));
    fireEvent.changeText(screen.getByLabelText('Search by city or zone'), 'puerto r');
    await user.press(screen.getByRole('radio', { name: /Puerto Rico/ }));
    await submitCampaign(user);

    expect(api.getRequests('createCampaign')[0].body.timeZone).toBe('America/Puerto_Rico');
  });

  it('lists the US zones first, each with its current time', async () => {
    const { user } = await renderApp(createApiForCreation());
    await user.press(screen.getByRole('button', { name: 'Time zone: Mountain Time' }));

    const [firstZone, secondZone] = screen.getAllByRole('radio');
    expect(firstZone).toHaveTextContent(/Eastern Time3:00 PM/);
    expect(secondZone).toHaveTextContent(/Central Time2:00 PM/);
  });

  it('refuses a number without an area code', async () => {
    await submitCampaign((await renderApp(createApiForCreation())).user, '555-0100');

    expect(await screen.findByRole('alert', { name: /area code/ })).toBeOnTheScreen();
  });

  it('skips the code call on a server without telephony', async () => {
    const api = createApiForCreation({ campaigns: [], capabilities: { hasTelephony: false } });
    await submitCampaign((await renderApp(api)).user);

    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });

  it('opens the campaign when the code call is postponed', async () => {
    const { user } = await renderApp(createApiForCreation());
    await submitCampaign(user);
    await user.press(await screen.findByRole('button', { name: 'Do this later' }));

    expect(await screen.findByRole('heading', { name: 'Brandt for Mayor' })).toBeOnTheScreen();
  });

  it('goes back from the code call to the picker, not to the form', async () => {
    const { user } = await renderApp(createApiForCreation({}), { isCampaignSelected: false });
    await user.press(screen.getByRole('button', { name: 'Create a campaign' }));
    await submitCampaign(user);
    await screen.findByRole('button', { name: 'Call me' });
    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('button', { name: /Brandt for Mayor/ })).toBeOnTheScreen();
  });

  it('creates no second campaign when a failed request had succeeded', async () => {
    const api = createApi({ campaigns: [] });
    api.respondWith('createCampaign', () => {
      api.records.campaigns.push(NEW_CAMPAIGN);
      throw new FakeApiError(500, 'internal_error');
    });
    const { user } = await renderApp(api);
    await submitCampaign(user);
    await screen.findByRole('alert');
    await user.press(screen.getByRole('button', { name: 'Create campaign' }));

    expect(await screen.findByRole('button', { name: 'Call me' })).toBeOnTheScreen();
    expect(api.getRequests('createCampaign')).toHaveLength(1);
  });
});

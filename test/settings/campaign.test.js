import { fireEvent, screen } from '@testing-library/react-native';
import { createApi, openSidebarItem, renderApp } from '../support/renderApp';

const press = async (user, name) => user.press(await screen.findByRole('button', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openSettings(role) {
  const api = createApi({ role });
  const removeCampaigns = () => {
    api.records.campaigns = [];
  };
  api.respondWith('updateCampaign', ({ body }) => Object.assign(api.records.campaigns[0], body));
  api.respondWith('deleteCampaign', removeCampaigns);
  api.respondWith('leaveCampaign', removeCampaigns);
  const { user } = await renderApp(api);
  await openSidebarItem(user, 'Settings');
  return { api, user };
}

async function saveDetail(user, label, text) {
  await press(user, /Campaign details/);
  fillField(label, text);
  await press(user, 'Save');
}

it.each([
  ['owner', ['Campaign details', 'Caller ID', 'Delete campaign']],
  ['staff', ['Leave campaign']],
  ['principal', ['Leave campaign']],
])('offers the role %s the campaign rows %j', async (role, expectedTitles) => {
  await openSettings(role);

  const titles = ['Campaign details', 'Caller ID', 'Delete campaign', 'Leave campaign'];
  expect(titles.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});

describe('campaign details', () => {
  it('shows a new name in Settings', async () => {
    const { user } = await openSettings('owner');
    await saveDetail(user, 'Campaign name', 'Alvarez for Governor');

    expect(await screen.findByRole('heading', { name: 'Alvarez for Governor' })).toBeOnTheScreen();
  });

  it.each([
    [' give.example.com/alvarez ', 'https://give.example.com/alvarez'],
    ['https://give.example.com', 'https://give.example.com'],
    [' ', null],
  ])('sends the donation link "%s" as %s', async (text, expectedUrl) => {
    const { api, user } = await openSettings('owner');
    await saveDetail(user, 'Donation link', text);

    expect(api.getRequests('updateCampaign')[0].body.donationUrl).toBe(expectedUrl);
  });

  it('keeps a refused link and shows a field error', async () => {
    const { api, user } = await openSettings('owner');
    api.fail('updateCampaign', 422, 'validation_failed', { fields: { donationUrl: 'invalid_url' } });
    await saveDetail(user, 'Donation link', 'http://give.example.com');

    expect(await screen.findByText(/Enter a secure link/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Donation link')).toHaveDisplayValue('http://give.example.com');
  });
});

describe('deleting the campaign', () => {
  async function submitDeletion(user, name) {
    await press(user, 'Delete campaign');
    fillField('Campaign name', name);
    await press(user, 'Delete campaign forever');
  }

  it('sends nothing without a typed name', async () => {
    const { api, user } = await openSettings('owner');
    await submitDeletion(user, '');

    expect(api.getRequests('deleteCampaign')).toEqual([]);
  });

  it('offers a new campaign afterwards', async () => {
    const { user } = await openSettings('owner');
    await submitDeletion(user, 'Alvarez for Senate');

    expect(await screen.findByRole('heading', { name: 'Set up your campaign' })).toBeOnTheScreen();
  });
});

describe('leaving the campaign', () => {
  it('tells a principal where their sessions go', async () => {
    const { user } = await openSettings('principal');
    await press(user, 'Leave campaign');

    expect(screen.getByText(/Your open sessions and calls pass to the owner/)).toBeOnTheScreen();
  });

  it('closes the campaign', async () => {
    const { user } = await openSettings('staff');
    await press(user, 'Leave campaign');
    await press(user, 'Leave');

    expect(await screen.findByRole('heading', { name: 'Set up your campaign' })).toBeOnTheScreen();
  });
});

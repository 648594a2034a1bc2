import { fireEvent, screen } from '@testing-library/react-native';
import { openSidebarItem, renderApp } from '../support/renderApp';
import { buildInvitation, buildMember, createOwnerApi } from './teamRecords';

const press = async (user, name, role = 'button') => user.press(await screen.findByRole(role, { name }));

async function openTeam(api) {
  const { user } = await renderApp(api);
  await openSidebarItem(user, 'Team');
  return user;
}

describe('inviting', () => {
  async function submitInvitation(api, email) {
    const user = await openTeam(api);
    await press(user, 'Invite someone');
    fireEvent.changeText(screen.getByLabelText('Their email'), email);
    await press(user, /^Staff/, 'radio');
    await press(user, 'Send invitation');
  }

  it('lists the new invitation with its role and expiry', async () => {
    const api = createOwnerApi();
    api.respondWith(
      'createInvitation',
      ({ body }) => (api.records.team.invitations[0] = buildInvitation(body)),
    );
    await submitInvitation(api, ' tom@example.com ');

    expect(await screen.findByRole('button', { name: /tom@example.com/ })).toHaveTextContent(
      /Staff · Expires in 5 days/,
    );
  });

  it('keeps a malformed email and shows a field error', async () => {
    await submitInvitation(createOwnerApi(), 'tom@');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Their email')).toHaveDisplayValue('tom@');
  });

  it("shows the server's field error", async () => {
    const api = createOwnerApi();
    api.fail('createInvitation', 422, 'validation_failed', { fields: { email: 'already_member' } });
    await submitInvitation(api, 'tom@example.com');

    expect(await screen.findByText('This person is already on the team.')).toBeOnTheScreen();
  });

  it('is offered on the Home of a new campaign', async () => {
    const { user } = await renderApp(createOwnerApi());
    await press(user, /Invite your team/);

    expect(screen.getByLabelText('Their email')).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  async function openInvitation(api) {
    const user = await openTeam(api);
    await press(user, /priya@example.com/);
    return user;
  }

  it('is no longer marked expired after resending', async () => {
    const api = createOwnerApi({ invitations: [buildInvitation({ isExpired: true })] });
    api.respondWith('resendInvitation', () =>
      Object.assign(api.records.team.invitations[0], { isExpired: false }),
    );
    await press(await openInvitation(api), /Resend invitation/);

    expect(await screen.findByText('Staff · Expires in 5 days')).toBeOnTheScreen();
  });

  it('says how long to wait when resending is rate limited', async () => {
    const api = createOwnerApi({ invitations: [buildInvitation()] });
    api.fail('resendInvitation', 429, 'rate_limited', { details: { retryAfterSec: 600 } });
    await press(await openInvitation(api), /Resend invitation/);

    expect(await screen.findByText(/Wait 10 minutes/)).toBeOnTheScreen();
  });

  it('leaves the list when it is revoked', async () => {
    const api = createOwnerApi({ invitations: [buildInvitation()] });
    api.respondWith('revokeInvitation', () => {
      api.records.team.invitations = [];
    });
    const user = await openInvitation(api);
    await press(user, 'Revoke invitation');
    await press(user, 'Revoke');

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
  });
});

describe('a member', () => {
  async function openMember(memberFields) {
    const member = buildMember(memberFields);
    const api = createOwnerApi({ members: [member] });
    const user = await openTeam(api);
    await press(user, /Marcus Bell/);
    return { api, user, member };
  }

  it('has their open work and live call named before a removal', async () => {
    const { user } = await openMember({ openSessionCount: 2, openCallCount: 31, isOnCall: true });
    await press(user, 'Remove from campaign');

    expect(
      screen.getByText(/right now ends\. Their 2 open sessions and 31 remaining calls will pass to you/),
    ).toBeOnTheScreen();
  });

  it('leaves the list when removed', async () => {
    const { api, user } = await openMember();
    api.respondWith('removeMember', () => {
      api.records.team.members.pop();
    });
    await press(user, 'Remove from campaign');
    await press(user, 'Remove');

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
  });

  it('is kept when the removal is cancelled', async () => {
    const { api, user } = await openMember();
    await press(user, 'Remove from campaign');
    await press(user, 'Cancel');

    expect(api.getRequests('removeMember')).toEqual([]);
  });

  it('gets a new role after a confirmation', async () => {
    const { api, user, member } = await openMember();
    api.respondWith('changeMemberRole', ({ body }) => {
      member.role = body.role;
    });
    await press(user, /^Staff/, 'radio');
    await press(user, 'Change role');

    expect(await screen.findByRole('radio', { name: /^Staff/, checked: true })).toBeOnTheScreen();
  });

  it('becomes the owner, and the former owner returns to Home in their chosen role', async () => {
    const { api, user } = await openMember();
    api.respondWith('transferOwnership', ({ body }) => {
      Object.assign(api.records.campaigns[0], { ownerId: body.userId, role: body.formerOwnerRole });
    });
    await press(user, 'Transfer ownership');
    await press(user, /^Principal/, 'radio');
    await press(user, 'Transfer ownership');

    expect(await screen.findByText(/Lists that your staff build for you/)).toBeOnTheScreen();
  });
});

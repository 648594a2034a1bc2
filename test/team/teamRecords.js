import { randomUUID } from 'expo-crypto';
import { buildCampaign, USER } from '../../dev/records.fake';
import { createApi } from '../support/renderApp';

/** Five days after the tests' start time. */
const EXPIRES_AT = '2031-06-16T19:00:00.000Z';

export const OTHER_CAMPAIGN = buildCampaign({
  id: '33333333-3333-4333-8333-333333333333',
  name: 'Brandt for Mayor',
  role: 'staff',
});

export function buildMember(fields) {
  return {
    userId: randomUUID(),
    displayName: 'Marcus Bell',
    email: 'marcus@example.com',
    role: 'principal',
    openSessionCount: 0,
    openCallCount: 0,
    isOnCall: false,
    ...fields,
  };
}

export function buildInvitation(fields) {
  return {
    id: randomUUID(),
    email: 'priya@example.com',
    role: 'staff',
    expiresAt: EXPIRES_AT,
    isExpired: false,
    ...fields,
  };
}

export function buildReceivedInvitation() {
  const { isExpired, ...invitation } = buildInvitation({ email: USER.email });
  return { ...invitation, campaignName: OTHER_CAMPAIGN.name, inviterName: 'Daniel Brandt' };
}

/** Returns a fake API in which `USER` owns the campaign, and `records.team` has `members` and `invitations`. */
export function createOwnerApi({ members = [], invitations = [] } = {}) {
  const owner = buildMember({
    userId: USER.id,
    displayName: USER.displayName,
    email: USER.email,
    role: 'owner',
  });
  const api = createApi({ role: 'owner', team: { members: [owner, ...members], invitations } });
  api.respondWith('getTeam', () => api.records.team);
  return api;
}

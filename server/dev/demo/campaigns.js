import { randomBytes, randomInt } from 'node:crypto';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../src/db/database.js';
import { users } from '../../src/db/schema/accounts.js';
import { campaigns, memberships } from '../../src/db/schema/campaigns.js';
import { invitations } from '../../src/db/schema/invitations.js';
import { sessions } from '../../src/db/schema/sessions.js';
import { issueAuthToken } from '../../src/modules/auth/authTokens.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { syncReminders } from '../../src/modules/reminders/scheduling.js';
import { insertCallHistory } from './insertCallHistory.js';
import { DEMO_CRM_ACCOUNT_ID, insertSyncHistory } from './insertSyncHistory.js';
import { insertThreads } from './insertThreads.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';

export const DEMO_TIME_ZONE = 'America/Chicago';
const DEMO_CALLER_ID = '+13125550199';

// Hashing is slow by design, so every demo user shares one hash.
let passwordHashPromise;

function generateCallerId() {
  return `+1833555${randomInt(1000, 10_000)}`;
}

/** A verified number belongs to one campaign, so a generated one replaces `callerIdE164` if that is taken. */
async function insertCampaign(transaction, ownerId, callerIdE164) {
  const [campaign] = await transaction
    .insert(campaigns)
    .values({
      name: 'Alvarez for Senate',
      timeZone: DEMO_TIME_ZONE,
      callerIdE164,
      callerIdVerified: true,
      ownerId,
    })
    .onConflictDoNothing()
    .returning();
  return campaign ?? insertCampaign(transaction, ownerId, generateCallerId());
}

/** Inserts a campaign with a user for each of `logins`. Returns `{ campaign, members }`, members by role. */
async function insertTeam(transaction, logins, callerIdE164) {
  const passwordHash = await (passwordHashPromise ??= hashPassword(DEMO_PASSWORD));
  const members = {};
  for (const { role, email, displayName } of logins) {
    const [{ id }] = await transaction.insert(users).values({ email, displayName, passwordHash }).returning();
    members[role] = { id, email, displayName };
  }
  const campaign = await insertCampaign(transaction, members.owner.id, callerIdE164);
  await transaction
    .insert(memberships)
    .values(logins.map(({ role }) => ({ campaignId: campaign.id, userId: members[role].id, role })));
  return { campaign, members };
}

/** Inserts an open invitation with no code. Resending it emails one. */
async function insertInvitation(transaction, { campaign, email, clock }) {
  await transaction.insert(invitations).values({
    campaignId: campaign.id,
    inviterId: campaign.ownerId,
    email,
    role: 'staff',
    expiresAt: addDays(clock.now(), 5),
  });
}

export async function hasDemoCampaign(executor) {
  return (await executor.$count(users, eq(users.email, DEMO_LOGINS[0].email))) > 0;
}

/** Creates the demo campaign with `DEMO_LOGINS`, unless it exists. */
export function seedDemoCampaign({ database, adapters: { clock, crm } }) {
  return runTransaction(database, async (transaction) => {
    if (await hasDemoCampaign(transaction)) return;
    const { campaign, members } = await insertTeam(transaction, DEMO_LOGINS, DEMO_CALLER_ID);
    await insertCallHistory(transaction, { campaign, principalId: members.principal.id, clock });
    await insertThreads(transaction, { campaign, principalId: members.principal.id, clock });
    await insertSyncHistory(transaction, { campaign, clock, crm, accountId: DEMO_CRM_ACCOUNT_ID });
    const demoSessions = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.campaignId, campaign.id));
    for (const session of demoSessions) await syncReminders(transaction, session, clock.now());
    await insertInvitation(transaction, { campaign, email: 'invited@example.com', clock });
  });
}

/**
 * Creates an independent campaign with unique emails and signed-in users: a copy of the demo campaign if
 * `hasCallHistory` is true, otherwise an empty one. Returns
 * `{ campaignId, password, ngp8Key, owner, principal, staff }`.
 */
export function createTestCampaign({ database, adapters: { clock, crm } }, { hasCallHistory }) {
  const emailSuffix = randomBytes(4).toString('hex');
  const logins = DEMO_LOGINS.map((login) => ({
    ...login,
    email: `${login.role}-${emailSuffix}@example.com`,
  }));
  return runTransaction(database, async (transaction) => {
    const { campaign, members } = await insertTeam(transaction, logins, generateCallerId());
    if (hasCallHistory)
      await insertCallHistory(transaction, { campaign, principalId: members.principal.id, clock });
    if (hasCallHistory)
      await insertThreads(transaction, { campaign, principalId: members.principal.id, clock });
    const ngp8Key = hasCallHistory
      ? await insertSyncHistory(transaction, { campaign, clock, crm, accountId: emailSuffix })
      : null;
    for (const member of Object.values(members)) member.token = await issueAuthToken(transaction, member.id);
    return { campaignId: campaign.id, password: DEMO_PASSWORD, ngp8Key, ...members };
  });
}

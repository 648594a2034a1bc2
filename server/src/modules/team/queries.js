import { and, eq, gt } from 'drizzle-orm';
import { queryRows } from '../../db/database.js';
import { users } from '../../db/schema/accounts.js';
import { campaigns } from '../../db/schema/campaigns.js';
import { invitations } from '../../db/schema/invitations.js';
import { createPage } from '../../http/pagination.js';
import { buildCursorCondition } from '../campaigns/queries.js';
import { IS_CALL_OPEN } from './handover.js';

const MEMBERS_QUERY = `
  select u.id as "userId", u.display_name as "displayName", u.email, m.role,
    (select count(*) from sessions
     where campaign_id = $1 and principal_id = u.id and status in ('scheduled', 'active')) as "openSessionCount",
    (select count(*) from calls where campaign_id = $1 and principal_id = u.id and ${IS_CALL_OPEN}) as "openCallCount",
    exists(select from attempts where campaign_id = $1 and caller_id = u.id and ended_at is null and not is_detached) as "isOnCall"
  from memberships m join users u on u.id = m.user_id
  where m.campaign_id = $1 and m.status = 'active'
  order by m.role, u.display_name, u.id`;

/** Returns the owner's view of an `invitations` row, which is the same with or without an account. */
export function describeInvitation({ id, email, role, expiresAt }, now) {
  return { id, email, role, expiresAt, isExpired: expiresAt <= now };
}

export async function getTeam({ database, adapters, campaign }) {
  const [members, invitationRows] = await Promise.all([
    queryRows(database, MEMBERS_QUERY, [campaign.id]),
    database
      .select()
      .from(invitations)
      .where(eq(invitations.campaignId, campaign.id))
      .orderBy(invitations.email),
  ]);
  const now = adapters.clock.now();
  return { members, invitations: invitationRows.map((row) => describeInvitation(row, now)) };
}

/** Returns a query for the invitee's view of the unexpired invitations that match `condition`. */
export function selectOpenInvitations({ database, adapters }, condition) {
  return database
    .select({
      id: invitations.id,
      email: invitations.email,
      role: invitations.role,
      expiresAt: invitations.expiresAt,
      campaignName: campaigns.name,
      inviterName: users.displayName,
    })
    .from(invitations)
    .innerJoin(campaigns, eq(campaigns.id, invitations.campaignId))
    .leftJoin(users, eq(users.id, invitations.inviterId))
    .where(and(condition, gt(invitations.expiresAt, adapters.clock.now())));
}

export async function listReceivedInvitations(context, { limit, cursor }) {
  const condition = and(
    eq(invitations.email, context.user.email),
    buildCursorCondition(cursor, campaigns.name, invitations.id),
  );
  const rows = await selectOpenInvitations(context, condition)
    .orderBy(campaigns.name, invitations.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ campaignName, id }) => [campaignName, id]);
}

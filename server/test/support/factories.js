import { randomUUID } from 'node:crypto';
import { authTokens, users } from '../../src/db/schema/accounts.js';
import { campaigns, memberships } from '../../src/db/schema/campaigns.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { generateToken, hashText } from '../../src/utils/tokens.js';
import { createHttpClient } from './httpClient.js';

const UNKNOWN_PASSWORD_HASH = await hashPassword(generateToken());

let phoneCount = 0;

/** Returns a distinct number in area code 312 (Central time). */
export function generatePhoneNumber() {
  phoneCount += 1;
  return `+1312${5_550_000 + phoneCount}`;
}

/** Returns the body of `response`. Throws if the request that arranges a test has failed. */
export function requireSuccess({ status, body }) {
  if (status >= 300) throw new Error(`expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns a signed-in user: `{ id, email, token }` and the methods of `createHttpClient`. */
export async function createUser(server, { displayName = 'Sam Rivera' } = {}) {
  const [user] = await server.database
    .insert(users)
    .values({ email: `${randomUUID()}@example.com`, displayName, passwordHash: UNKNOWN_PASSWORD_HASH })
    .returning();
  const token = generateToken();
  await server.database.insert(authTokens).values({ tokenHash: hashText(token), userId: user.id });
  return { id: user.id, email: user.email, token, ...createHttpClient(server.url, token) };
}

export async function createMember(server, campaign, role, userFields) {
  const user = await createUser(server, userFields);
  await server.database.insert(memberships).values({ campaignId: campaign.id, userId: user.id, role });
  return { ...user, campaignId: campaign.id };
}

/** Returns `{ campaign, owner, principal, staff }` for a new campaign in Chicago with a verified caller ID. */
export async function createTeam(server, campaignFields) {
  const owner = await createUser(server, { displayName: 'Dana Whitmore' });
  const [campaign] = await server.database
    .insert(campaigns)
    .values({
      name: 'Alvarez for Senate',
      timeZone: 'America/Chicago',
      callerIdE164: generatePhoneNumber(),
      callerIdVerified: true,
      ownerId: owner.id,
      ...campaignFields,
    })
    .returning();
  await server.database
    .insert(memberships)
    .values({ campaignId: campaign.id, userId: owner.id, role: 'owner' });
  return {
    campaign,
    owner: { ...owner, campaignId: campaign.id },
    principal: await createMember(server, campaign, 'principal', { displayName: 'Elena Alvarez' }),
    staff: await createMember(server, campaign, 'staff', { displayName: 'Jordan Lee' }),
  };
}

/** Creates a session as `member`. By default it is active and belongs to the campaign's principal. */
export async function createSession(member, fields) {
  return requireSuccess(
    await member.post(`/campaigns/${member.campaignId}/sessions`, { title: 'Call time', ...fields }),
  );
}

/** Creates a call as `member`, with a new contact unless `fields.contactId` is given. */
export async function createCall(member, { contact: contactFields, ...fields } = {}) {
  const contact = fields.contactId
    ? undefined
    : {
        firstName: 'Miriam',
        lastName: 'Okafor',
        phones: [{ e164: generatePhoneNumber() }],
        ...contactFields,
      };
  return requireSuccess(await member.post(`/campaigns/${member.campaignId}/calls`, { contact, ...fields }));
}

/** Uploads a result for `call` as `member` and returns the response. */
export function putResult(member, call, { attemptId = randomUUID(), ...fields }) {
  return member.put(`/attempts/${attemptId}/result`, { callId: call.id, ...fields });
}

/** Like `putResult`, but returns `{ attempt, call }` and throws if the result is refused. */
export async function saveResult(member, call, fields) {
  return requireSuccess(await putResult(member, call, fields));
}

/** Returns a new team with an active `session` of its principal, and that session's `calls`. */
export async function createCallList(server, callCount = 1) {
  const team = await createTeam(server);
  const session = await createSession(team.staff);
  const calls = [];
  for (let index = 0; index < callCount; index += 1) {
    calls.push(await createCall(team.staff, { sessionId: session.id, askCents: 100_000 }));
  }
  return { ...team, session, calls, call: calls[0] };
}

/** Returns a second principal of `campaign` as `otherPrincipal`, with an active `otherSession`. */
export async function createOtherPrincipal(server, campaign) {
  const otherPrincipal = await createMember(server, campaign, 'principal', { displayName: 'Marcus Bell' });
  return { otherPrincipal, otherSession: await createSession(otherPrincipal) };
}

import { STAFF_ROLES } from '../constants.js';
import { queryRow } from '../db/database.js';
import { ApiError, createFieldError, createNotFoundError } from '../http/errors.js';
import { IdSchema } from '../http/schemas.js';
import { hashText } from '../utils/tokens.js';

/** The principal `u` has or had the row `call`, or dialed it in an earlier role, and can have a result to upload. */
const IS_CURRENT_OR_FORMER_CALL = `(call.principal_id = u.id or u.id = any(call.former_principal_ids)
  or exists(select from attempts where call_id = call.id and caller_id = u.id))`;

/** For each resource type: the campaign of the record $2, and whether it belongs to the principal `u`. */
const RESOURCE_QUERIES = {
  campaign: `select id as campaign_id, true as is_own from campaigns where id = $2`,
  session: `select campaign_id, principal_id = u.id as is_own from sessions where id = $2`,
  call: `select campaign_id, principal_id = u.id as is_own from calls where id = $2`,
  currentOrFormerCall: `
    select campaign_id, ${IS_CURRENT_OR_FORMER_CALL} as is_own from calls call where id = $2`,
  attempt: `select campaign_id, u.id in (principal_id, caller_id) as is_own from attempts where id = $2`,
  contact: `
    select campaign_id, exists(select from calls where contact_id = $2 and principal_id = u.id) as is_own
    from contacts where id = $2`,
  thread: `
    select campaign_id, exists(
      select from calls where contact_id = thread.contact_id and principal_id = u.id
    ) as is_own
    from threads thread where id = $2`,
  currentOrFormerContact: `
    select campaign_id, exists(
      select from calls call where contact_id = $2 and ${IS_CURRENT_OR_FORMER_CALL}
    ) as is_own
    from contacts where id = $2`,
};

const buildAccessQuery = (resourceQuery) => `
  select u.id, u.email, u.display_name, m.role, resource.is_own,
    c.id as campaign_id, c.name, c.time_zone, c.country, c.caller_id_e164, c.caller_id_verified
  from auth_tokens t
  join users u on u.id = t.user_id
  left join lateral (${resourceQuery}) resource on true
  left join memberships m on m.campaign_id = resource.campaign_id and m.user_id = u.id and m.status = 'active'
  left join campaigns c on c.id = m.campaign_id
  where t.token_hash = $1`;

const ACCESS_QUERIES = Object.fromEntries(
  Object.entries(RESOURCE_QUERIES).map(([resource, query]) => [resource, buildAccessQuery(query)]),
);

const EXTENSION_ACCESS_QUERY = `
  select browser.id, c.id as campaign_id, c.name, c.time_zone, c.country, c.caller_id_e164, c.caller_id_verified
  from paired_browsers browser
  join memberships m using (campaign_id, user_id)
  join campaigns c on c.id = browser.campaign_id
  where browser.token_hash = $1 and m.status = 'active' and m.role = any($2)`;

function readCampaign(row) {
  return {
    id: row.campaign_id,
    name: row.name,
    timeZone: row.time_zone,
    country: row.country,
    callerIdE164: row.caller_id_e164,
    callerIdVerified: row.caller_id_verified,
  };
}

/** Authenticates the extension token `token`. Returns the request's additions to the context. */
async function checkExtensionAccess(database, token) {
  const row = await queryRow(database, EXTENSION_ACCESS_QUERY, [hashText(token), STAFF_ROLES]);
  if (!row) throw new ApiError(401, 'unauthenticated', 'extension token is missing, invalid or revoked');
  return { browserId: row.id, campaign: readCampaign(row) };
}

/**
 * Authenticates `token` and, if `resource` is given, checks the user's role on the record `resourceId`.
 * Returns the request's additions to the context. `principalScopeId` is the user's id for a principal,
 * who sees only their own records, and null for the owner and staff.
 */
export async function checkAccess(database, { token, resource, resourceId, roles }) {
  const tokenHash = hashText(token);
  const validId = IdSchema.safeParse(resourceId).data;
  const row = await queryRow(database, ACCESS_QUERIES[resource ?? 'campaign'], [tokenHash, validId]);
  if (!row) throw new ApiError(401, 'unauthenticated', 'bearer token is missing, invalid or revoked');

  const user = { id: row.id, email: row.email, displayName: row.display_name };
  if (!resource) return { user, tokenHash };

  const isPrincipal = row.role === 'principal';
  if (!row.role || (isPrincipal && !row.is_own)) throw createNotFoundError('record', validId ?? 'id');
  if (!roles.includes(row.role)) {
    throw new ApiError(403, 'forbidden', `role ${row.role} is not one of ${roles.join(', ')}`);
  }
  const campaign = readCampaign(row);
  return { user, tokenHash, campaign, role: row.role, principalScopeId: isPrincipal ? user.id : null };
}

/** Returns the record id in the body field `idField`. An invalid body is reported only to a signed-in user. */
async function readBodyId(database, request, { token, idField }) {
  const body = await request.json().catch(() => undefined);
  const { data: resourceId } = IdSchema.safeParse(body?.[idField]);
  if (resourceId) return resourceId;
  await checkAccess(database, { token });
  if (body === undefined) throw new ApiError(400, 'bad_request', 'request body must be JSON');
  throw createFieldError(idField, 'invalid', `${idField} must be a UUID`);
}

/**
 * The authorization middleware of every route. `access` is one of:
 * - `'public'`
 * - `'user'`: any signed-in user
 * - `'extension'`: a browser that a current owner or staff member paired. No other kind accepts its token
 * - `{ resource, roles, idField? }`: a member with one of `roles` in the campaign of the record that the
 *   path parameter `id`, or the body field `idField`, identifies. Any other user gets 404.
 */
export function createAccessMiddleware(access) {
  const isValid =
    ['public', 'user', 'extension'].includes(access) || (access?.resource in ACCESS_QUERIES && access.roles);
  if (!isValid)
    throw new TypeError(
      `access must be 'public', 'user', 'extension' or { resource, roles }, received ${access}`,
    );

  const { resource, roles, idField } = access;

  return async (honoContext, next) => {
    if (access === 'public') return next();
    const { req: request } = honoContext;
    const context = honoContext.get('context');
    const token = request.header('authorization')?.replace(/^Bearer /i, '') ?? '';
    const resourceId = idField
      ? await readBodyId(context.database, request, { token, idField })
      : request.param('id');
    const grant =
      access === 'extension'
        ? await checkExtensionAccess(context.database, token)
        : await checkAccess(context.database, { token, resource, resourceId, roles });
    honoContext.set('context', { ...context, ...grant });
    return next();
  };
}

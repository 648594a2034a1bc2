import { API_URL } from './environment';

/** Sends a request to the server, to arrange or verify a test, and returns the response body. */
export async function requestApi(method, path, { token, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

function addRequestMethod({ campaignId, ...team }) {
  const members = ['owner', 'principal', 'staff'].map((role) => {
    const request = (method, path, body) => requestApi(method, path, { token: team[role].token, body });
    return [role, { ...team[role], campaignId, request }];
  });
  return { ...team, campaignId, ...Object.fromEntries(members) };
}

/** Returns `{ campaignId, password, owner, principal, staff }`. Each member has `request(method, path, body)`. */
export async function createTeam() {
  return addRequestMethod(await requestApi('POST', '/dev/teams'));
}

/** Like `createTeam`, with a copy of the demo campaign. */
export async function createDemoTeam() {
  return addRequestMethod(await requestApi('POST', '/dev/demo-campaigns'));
}

/** Creates an active session for the campaign's principal with one call for each of the full `names`. */
export async function createSessionWithCalls(member, names, callFields) {
  const campaignPath = `/campaigns/${member.campaignId}`;
  const session = await member.request('POST', `${campaignPath}/sessions`, { title: 'Afternoon calls' });
  const calls = [];
  for (const [index, name] of names.entries()) {
    const [firstName, lastName] = name.split(' ');
    const contact = {
      firstName,
      lastName,
      phones: [{ label: 'Mobile', e164: `+1312555${String(100 + index).padStart(4, '0')}` }],
    };
    const body = { sessionId: session.id, contact, askCents: 100_000, ...callFields };
    calls.push(await member.request('POST', `${campaignPath}/calls`, body));
  }
  return { session, calls };
}

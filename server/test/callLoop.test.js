import { expect, it } from 'vitest';
import { createCall, createSession, createTeam, putResult, requireSuccess } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it("counts the pledge of a dialed call in today's total", async () => {
  const { campaign, principal, staff } = await createTeam(server);
  const session = await createSession(staff);
  const call = await createCall(staff, { sessionId: session.id, askCents: 350_000 });
  const { attempt } = requireSuccess(await principal.post(`/calls/${call.id}/dial`, {}));
  await server.telephony.emitEvent({ attemptId: attempt.id, type: 'answered' });
  requireSuccess(await principal.post(`/attempts/${attempt.id}/hang-up`));

  requireSuccess(
    await putResult(principal, call, { attemptId: attempt.id, outcome: 'pledged', pledgeCents: 250_000 }),
  );

  const { body: home } = await principal.get(`/campaigns/${campaign.id}/home`);
  expect(home.principal).toMatchObject({ pledgedTodayCents: 250_000, queueCount: 0 });
});

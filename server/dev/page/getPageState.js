import { queryRows } from '../../src/db/database.js';
import { ATTEMPT_COLUMNS } from '../../src/modules/attempts/queries.js';
import { hasDemoCampaign } from '../demo/campaigns.js';

const MAX_CODE_COUNT = 3;
const MAX_EMAIL_COUNT = 10;
const CODE_PATTERN = /\b(\d{6}|[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4})\b/;

function listEmailedCodes(emails) {
  return emails
    .map(({ to, subject, text }) => ({ recipient: to, code: `${subject} ${text}`.match(CODE_PATTERN)?.[0] }))
    .filter(({ code }) => code);
}

async function listLiveCalls({ database, adapters }) {
  const adapterCalls = adapters.telephony.getLiveCalls();
  const rows = await queryRows(
    database,
    `select ${ATTEMPT_COLUMNS},
       contact.first_name || ' ' || contact.last_name as "contactName"
     from attempts attempt join contacts contact on contact.id = attempt.contact_id
     where attempt.id = any($1) order by attempt.started_at`,
    [adapterCalls.map((call) => call.attemptId)],
  );
  return rows.map((row) => ({ ...adapterCalls.find((call) => call.attemptId === row.id), ...row }));
}

/** Returns the values that `renderPage` shows. */
export async function getPageState({ context, emails, crmFakes, kannel, pushes }) {
  const { clock, telephony } = context.adapters;
  return {
    emailedCodes: listEmailedCodes(emails).slice(0, MAX_CODE_COUNT),
    codeCalls: telephony.codeCalls.slice(0, MAX_CODE_COUNT),
    emails: emails.slice(0, MAX_EMAIL_COUNT),
    pushes,
    crmFakes,
    kannel,
    liveCalls: await listLiveCalls(context),
    nextScenario: telephony.getNextScenario(),
    isDemoSeeded: await hasDemoCampaign(context.database),
    time: clock.now(),
  };
}

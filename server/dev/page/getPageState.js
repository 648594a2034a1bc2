import { queryRows } from '../../src/db/database.js';
import { hasDemoCampaign } from '../demo/campaigns.js';

const MAX_CODE_COUNT = 3;
const MAX_EMAIL_COUNT = 10;
const CODE_PATTERN = /\b\d{6}\b/;

function listEmailedCodes(emails) {
  return emails
    .map(({ to, subject, text }) => ({ recipient: to, code: `${subject} ${text}`.match(CODE_PATTERN)?.[0] }))
    .filter(({ code }) => code);
}

function listLiveCalls({ database, adapters }) {
  return queryRows(
    database,
    `select attempt.id as "attemptId", attempt.e164, attempt.state,
       contact.first_name || ' ' || contact.last_name as "contactName"
     from attempts attempt join contacts contact on contact.id = attempt.contact_id
     where attempt.id = any($1) order by attempt.started_at`,
    [adapters.telephony.getLiveCalls().map((call) => call.attemptId)],
  );
}

/** Returns the values that `renderPage` shows. */
export async function getPageState({ context, emails }) {
  const { clock, telephony } = context.adapters;
  return {
    emailedCodes: listEmailedCodes(emails).slice(0, MAX_CODE_COUNT),
    codeCalls: telephony.codeCalls.slice(0, MAX_CODE_COUNT),
    emails: emails.slice(0, MAX_EMAIL_COUNT),
    liveCalls: await listLiveCalls(context),
    nextScenario: telephony.getNextScenario(),
    isDemoSeeded: await hasDemoCampaign(context.database),
    time: clock.now(),
  };
}

import { subMinutes } from 'date-fns';
import { queryRows } from '../../src/db/database.js';
import { IS_DO_NOT_CALL } from '../../src/modules/contacts/queries.js';
import { OPT_OUT_FOOTER } from '../../src/modules/texts/composition.js';
import { appendText, findOrCreateThread } from '../../src/modules/texts/threads.js';

const MISSED_CALL_TEXT = `Hi {first_name}, it's Elena Alvarez. Sorry I missed you. Is there a good time for a quick call?\n${OPT_OUT_FOOTER}`;

/** Oldest first. Each text is `[age in minutes, direction, body]`. */
const CONTACT_THREADS = [
  [[4300, 'out', MISSED_CALL_TEXT]],
  [
    [
      2900,
      'out',
      `{first_name}, great to see you at the town hall. I'll send the clinic plan this week. - Elena\n${OPT_OUT_FOOTER}`,
    ],
    [2860, 'in', 'Looking forward to reading it. You were terrific.'],
    [2850, 'out', 'That means a lot. Thank you!'],
  ],
  [
    [1500, 'out', MISSED_CALL_TEXT],
    [95, 'in', 'In meetings until 4, free after that.'],
  ],
  [
    [1460, 'out', MISSED_CALL_TEXT],
    [1440, 'in', 'Of course! Tomorrow afternoon works.'],
    [1435, 'out', "Wonderful, I'll ring you then."],
    [12, 'in', 'Still on for today? I have a question about the fall lunch.'],
  ],
];
const UNKNOWN_THREAD = [[5800, 'in', 'Is this the Alvarez campaign? How do I get a yard sign?']];

function markReadByTeam(transaction, thread, sequence) {
  return queryRows(
    transaction,
    `insert into thread_reads (thread_id, user_id, sequence)
     select $1, user_id, $3 from memberships where campaign_id = $2
     on conflict (thread_id, user_id) do update set sequence = excluded.sequence`,
    [thread.id, thread.campaignId, sequence],
  );
}

async function insertThread(transaction, { campaign, principalId, clock }, contact, messages) {
  const thread = await findOrCreateThread(transaction, {
    campaignId: campaign.id,
    contactId: contact.id,
    e164: contact.e164,
  });
  for (const [ageMin, direction, body] of messages) {
    const sentAt = subMinutes(clock.now(), ageMin);
    const { sequence } = await appendText(transaction, {
      threadId: thread.id,
      campaignE164: campaign.callerIdE164,
      direction,
      body: body.replace('{first_name}', contact.firstName),
      status: 'delivered',
      senderId: direction === 'out' ? principalId : null,
      createdAt: sentAt,
      sentAt,
    });
    if (direction === 'out') await markReadByTeam(transaction, thread, sequence);
  }
}

/** Inserts threads with the principal's largest pending asks, and one from an unknown number. */
export async function insertThreads(transaction, options) {
  const contacts = await queryRows(
    transaction,
    `select contact.id, first_name as "firstName", phone_numbers[1] as e164
     from contacts contact join calls call on call.contact_id = contact.id
     where call.principal_id = $1 and call.status = 'pending' and not ${IS_DO_NOT_CALL}
     group by contact.id order by max(call.ask_cents) desc nulls last, last_name limit $2`,
    [options.principalId, CONTACT_THREADS.length],
  );
  await insertThread(transaction, options, { id: null, e164: '+12175550188' }, UNKNOWN_THREAD);
  for (const [index, contact] of contacts.entries())
    await insertThread(transaction, options, contact, CONTACT_THREADS[index]);
}

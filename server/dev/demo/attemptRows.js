import { randomUUID } from 'node:crypto';
import { startOfHour } from 'date-fns';
import { hashResult } from '../../src/modules/attempts/results.js';
import { addLocalDays, getLocalDate, isWithinCallingHours } from '../../src/utils/timeZones.js';
import { getCyclicItem, readDemoData } from './donors.js';
import { getBusinessTime } from './sessionRows.js';

const RESULT_NOTES = readDemoData('resultNotes.json');

/** The result kinds whose outcome is `pledged`, and the share of each pledge that arrived after the call. */
const LATER_PAID_SHARES = { paid_on_call: 0, paid_later: 1, partly_paid: 0.5, open: 0 };
const MIN_DURATIONS_SEC = {
  pledged: 150,
  declined: 90,
  callback: 35,
  voicemail: 25,
  refused: 10,
  wrong_number: 10,
};
const PLEDGE_SHARES_OF_ASK = [1, 1, 0.5];
const MIN_PLEDGE_CENTS = 25_000;
const PLEDGE_TERM_DAY_COUNT = 7;
const PAYMENT_DELAY_DAY_COUNT = 3;
const FUTURE_CALLBACK_TIME = { businessDayOffset: 2, hour: 14 };
const MAX_INTERVAL_MS = 6 * 60_000;
const RING_DURATION_MS = 12_000;

/** Returns the columns that telephony events write, for an attempt that ends within `intervalMs`. */
function getDialColumns({ outcome, startedAt, intervalMs, variantIndex }) {
  const ringEndedAt = new Date(+startedAt + Math.min(RING_DURATION_MS, intervalMs / 2));
  if (outcome === 'no_answer') return { startedAt, endedAt: ringEndedAt, endReason: 'no_answer' };

  const minDurationSec = MIN_DURATIONS_SEC[outcome];
  const durationSec = Math.min(
    minDurationSec + ((variantIndex * 37) % minDurationSec),
    Math.floor(intervalMs / 1000 / 2),
  );
  return {
    startedAt,
    connectedAt: ringEndedAt,
    endedAt: new Date(+ringEndedAt + durationSec * 1000),
    durationSec,
    endReason: outcome === 'refused' ? 'contact_hangup' : 'caller_hangup',
    isMachineDetected: outcome === 'voicemail',
  };
}

function getPledgeColumns({ result, call, startedAt, variantIndex }, timeZone) {
  const isPaid = result.kind === 'paid_on_call';
  const shareCents = call.askCents * getCyclicItem(PLEDGE_SHARES_OF_ASK, variantIndex);
  return {
    isPaid,
    pledgeCents: result.pledgeCents ?? Math.max(MIN_PLEDGE_CENTS, shareCents),
    pledgeDate: getLocalDate(addLocalDays(startedAt, isPaid ? 0 : PLEDGE_TERM_DAY_COUNT, timeZone), timeZone),
  };
}

function getCallbackTime({ isDue }, now, timeZone) {
  return isDue ? startOfHour(now) : getBusinessTime(now, FUTURE_CALLBACK_TIME, timeZone);
}

function createAttemptRow({ campaign, principalId, now }, entry) {
  const { result, call, contact, sessionId, startedAt, variantIndex } = entry;
  const id = randomUUID();
  const outcome = result.kind in LATER_PAID_SHARES ? 'pledged' : result.kind;
  const resultColumns = {
    outcome,
    notes: result.notes ?? getCyclicItem(RESULT_NOTES[outcome], variantIndex),
    ...(outcome === 'pledged' && getPledgeColumns(entry, campaign.timeZone)),
    ...(outcome === 'callback' && { callbackAt: getCallbackTime(result, now, campaign.timeZone) }),
  };
  return {
    id,
    campaignId: campaign.id,
    callId: call.id,
    contactId: contact.id,
    sessionId,
    principalId,
    callerId: principalId,
    channel: 'app',
    e164: contact.phones[0].e164,
    state: 'ended',
    isOutsideHoursConfirmed: !isWithinCallingHours(startedAt, [contact.timeZone]),
    ...getDialColumns({ ...entry, outcome }),
    ...resultColumns,
    pledgeId: outcome === 'pledged' ? id : null,
    revision: 1,
    resultHashes: { 1: hashResult(resultColumns) },
  };
}

function createLaterPaymentRow(attempt, paidShare, timeZone) {
  const { campaignId, contactId, pledgeId, principalId, pledgeCents, startedAt } = attempt;
  const paidOn = getLocalDate(addLocalDays(startedAt, PAYMENT_DELAY_DAY_COUNT, timeZone), timeZone);
  return { campaignId, contactId, pledgeId, principalId, amountCents: pledgeCents * paidShare, paidOn };
}

/**
 * Returns `{ attemptRows, laterPaymentRows }` for `entries`, which are `{ sessionKey, result, call, contact }`.
 * The attempts of a session follow each other within its `attemptPeriod`.
 */
export function createAttemptRows(seed, sessions, entries) {
  const attemptRows = [];
  const laterPaymentRows = [];
  for (const [sessionKey, { row, attemptPeriod }] of sessions) {
    const sessionEntries = entries.filter((entry) => entry.sessionKey === sessionKey);
    for (const [index, entry] of sessionEntries.entries()) {
      const intervalMs = Math.min(
        MAX_INTERVAL_MS,
        (attemptPeriod.end - attemptPeriod.start) / sessionEntries.length,
      );
      const attempt = createAttemptRow(seed, {
        ...entry,
        sessionId: row.id,
        startedAt: new Date(+attemptPeriod.start + index * intervalMs),
        intervalMs,
        variantIndex: attemptRows.length,
      });
      attemptRows.push(attempt);
      const paidShare = LATER_PAID_SHARES[entry.result.kind];
      if (paidShare) laterPaymentRows.push(createLaterPaymentRow(attempt, paidShare, seed.campaign.timeZone));
    }
  }
  return { attemptRows, laterPaymentRows };
}

import { TZDate } from '@date-fns/tz';
import { addDays, addHours, roundToNearestMinutes, setHours, startOfDay } from 'date-fns';
import { formatAmount, formatMoney, parseAmount, validateAmount } from './money';

const COMMON_AMOUNTS_CENTS = [500_000, 250_000, 100_000, 50_000, 25_000, 10_000, 5000, 2500];
const DEFAULT_AMOUNTS_CENTS = [100_000, 50_000, 25_000, 10_000];
const QUICK_AMOUNT_COUNT = 4;
const CALLBACK_HOUR = 10;

export const canMarkDoNotCall = (outcome) => outcome === 'declined' || outcome === 'refused';

export const canTryNextPhone = (outcome) => outcome === 'no_answer' || outcome === 'wrong_number';

export const isDoNotCallChosen = ({ outcome, isDoNotCall }) => isDoNotCall && canMarkDoNotCall(outcome);

export function isCallbackChosen(values) {
  return values.outcome === 'callback' || (values.hasCallback && !isDoNotCallChosen(values));
}

/** Returns the pledge fields for updating `openPledge`, or for a new pledge if it is null. */
export function getPledgeValues({ openPledge, askCents, today }) {
  const cents = openPledge?.amountCents ?? askCents;
  return {
    pledgeId: openPledge?.id ?? null,
    amountText: cents ? formatAmount(cents) : '',
    pledgeDate: openPledge?.dueDate > today ? openPledge.dueDate : today,
  };
}

/** Returns the form's values before any edit. `saved` is the result or attempt that is being corrected. */
export function getInitialValues({ attemptId, saved, suggestedOutcome = null, openPledge, askCents, today }) {
  const savedPledgeValues = saved?.outcome === 'pledged' && {
    pledgeId: saved.pledgeId && saved.pledgeId !== attemptId ? saved.pledgeId : null,
    amountText: formatAmount(saved.pledgeCents),
    pledgeDate: saved.pledgeDate ?? today,
  };
  return {
    ...(savedPledgeValues || getPledgeValues({ openPledge, askCents, today })),
    outcome: saved?.outcome ?? suggestedOutcome,
    isPaid: saved?.isPaid ?? false,
    hasCallback: Boolean(saved?.callbackAt) && saved.outcome !== 'callback',
    callbackAt: saved?.callbackAt ?? null,
    callbackChoice: null,
    isDoNotCall: false,
    notes: saved?.notes ?? '',
  };
}

function validatePledgeAmount({ amountText, pledgeId }, openPledge) {
  const paidCents =
    openPledge && openPledge.id === pledgeId ? openPledge.amountCents - openPledge.balanceCents : 0;
  const message = validateAmount(amountText, { isRequired: true });
  if (message || parseAmount(amountText) >= paidCents) return message;
  return `${formatMoney(paidCents)} of this pledge is already paid. Enter its full amount.`;
}

/** A saved callback time stays valid after it has passed, so that the rest of its result can be corrected. */
function validateCallback({ callbackAt }, savedCallbackAt, now) {
  if (!callbackAt) return 'Pick when to call back.';
  if (callbackAt !== savedCallbackAt && new Date(callbackAt) <= now) return "Pick a time that hasn't passed.";
  return undefined;
}

/** Returns the error messages `{ outcome, amount, callback }`, each undefined if its field is valid. */
export function validateResult(values, { openPledge, savedCallbackAt, now }) {
  return {
    outcome: values.outcome ? undefined : 'Pick how the call went.',
    amount: values.outcome === 'pledged' ? validatePledgeAmount(values, openPledge) : undefined,
    callback: isCallbackChosen(values) ? validateCallback(values, savedCallbackAt, now) : undefined,
  };
}

/** Returns the `ResultInput` fields of valid `values`. The notes are included only if they differ from `storedNotes`. */
export function buildResultFields(values, storedNotes) {
  const { outcome, amountText, pledgeDate, pledgeId, isPaid, callbackAt, notes } = values;
  return {
    outcome,
    ...(outcome === 'pledged' && { pledgeCents: parseAmount(amountText), pledgeDate, isPaid }),
    ...(outcome === 'pledged' && pledgeId && { pledgeId }),
    ...(isCallbackChosen(values) && { callbackAt }),
    ...(notes !== storedNotes && { notes }),
  };
}

/** Returns `topCents` followed by the next lower common amounts. */
export function getQuickAmounts(topCents) {
  if (!topCents) return DEFAULT_AMOUNTS_CENTS;
  return [topCents, ...COMMON_AMOUNTS_CENTS.filter((cents) => cents < topCents)].slice(0, QUICK_AMOUNT_COUNT);
}

/** Returns the ISO timestamp of the quick `choice`: `hour`, `tomorrow` or `week`. */
export function getCallbackTime(choice, now, timeZone) {
  if (choice === 'hour') return roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 }).toISOString();
  const day = startOfDay(addDays(new TZDate(now, timeZone), choice === 'week' ? 7 : 1));
  return new Date(setHours(day, CALLBACK_HOUR).getTime()).toISOString();
}

/** Returns the revision above `savedRevision` and above any that the attempt's `writes` may have stored. */
export function getNextRevision(attemptId, savedRevision, writes) {
  const revisions = writes
    .filter(({ type, payload }) => type === 'saveResult' && payload.attemptId === attemptId)
    .map(({ refusal, payload: { result } }) => {
      const { revision = 1 } = result;
      return refusal ? (refusal.details?.attempt?.revision ?? revision - 1) : revision;
    });
  return Math.max(savedRevision, ...revisions) + 1;
}

import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import { formatAmount } from '../../utils/formatAmount.js';
import { OUTCOME_LABELS } from './constants.js';

/** NGP 8 fails above 7,000 characters. The remainder is for the reference. */
const MAX_PART_LENGTH = 6900;
const HEADINGS = { result: 'Call', correction: 'Correction of the call', notes: 'Updated notes of the call' };

/** Identifies the attempt, its revision and, for notes that were typed later, their version. */
export function formatReference({ attemptId, kind, result }) {
  const notesSuffix = kind === 'notes' ? `-n${result.notesVersion}` : '';
  return `${attemptId.slice(0, 8)}-r${result.revision}${notesSuffix}`;
}

function describePledge({ pledgeCents, pledgeDate, isPaid, isPledgeUpdate }) {
  const status = isPaid ? 'given on the call' : `expected by ${format(parseISO(pledgeDate), 'MMM d, yyyy')}`;
  const updateNotice = isPledgeUpdate ? ' This updates an earlier pledge.' : '';
  return `Pledge: ${formatAmount(pledgeCents)}, ${status}.${updateNotice}`;
}

function formatNote({ kind, result }, timeZone) {
  const formatTime = (time) => format(time, "MMM d, yyyy 'at' h:mm a", { in: tz(timeZone) });
  const caller = result.callerName ? ` by ${result.callerName}` : '';
  return [
    `${HEADINGS[kind]}${caller} on ${formatTime(result.startedAt)}: ${OUTCOME_LABELS[result.outcome]}.`,
    result.pledgeCents && describePledge(result),
    result.callbackAt && `Call back on ${formatTime(result.callbackAt)}.`,
    result.notes,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Splits `text` after white space where the second half of a part has some, and never in a surrogate pair. */
function splitText(text) {
  if (text.length <= MAX_PART_LENGTH) return [text];
  const wordEndIndex = text.slice(0, MAX_PART_LENGTH).search(/\s\S*$/) + 1;
  const characterEndIndex = MAX_PART_LENGTH - (text.slice(0, MAX_PART_LENGTH).isWellFormed() ? 0 : 1);
  const endIndex = wordEndIndex > MAX_PART_LENGTH / 2 ? wordEndIndex : characterEndIndex;
  return [text.slice(0, endIndex), ...splitText(text.slice(endIndex))];
}

/** Returns the note of `job` as `[{ text, marker }]`. Each `text` ends with its unique `marker`. */
export function createNoteParts(job, timeZone) {
  return splitText(formatNote(job, timeZone)).map((text, index, { length: partCount }) => {
    const partLabel = partCount > 1 ? `, part ${index + 1} of ${partCount}` : '';
    const marker = `[Pledgeline ${formatReference(job)}${partLabel}]`;
    return { text: `${text}\n${marker}`, marker };
  });
}

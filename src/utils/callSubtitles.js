import { formatDay, formatDayAndTime, formatLocalTime } from './dates';
import { describeOutcome, CALL_PRIORITY_LABELS } from './labels';
import { getPreferredPhone } from './phones';

function describeLastResult({ lastResult, attempts }, timeZone, now) {
  const { outcome, startedAt } = lastResult;
  if (outcome === 'voicemail') return `Left message · ${formatDay(startedAt, timeZone, now)}`;
  if (outcome === 'no_answer') return `No answer ${attempts === 1 ? 'once' : `${attempts} times`}`;
  return describeOutcome(lastResult);
}

/** Returns `getSubtitle(call)` for list rows at the time `now`. `timeZone` is the campaign's. */
export function createSubtitleFormatter(now, timeZone) {
  // Time zone formatting is slow on Hermes, and most contacts share a few sets of zones.
  const localTimes = new Map();

  function getLocalTime({ timeZones }) {
    const key = timeZones.join();
    if (!localTimes.has(key)) localTimes.set(key, formatLocalTime(now, timeZones));
    return localTimes.get(key);
  }

  return function getSubtitle(call) {
    const resultText = call.lastResult && describeLastResult(call, timeZone, now);
    if (call.hasUnsentResult) return `Not sent · ${resultText}`;
    if (call.contact.doNotCall) return call.status === 'pending' ? "Won't be dialed" : 'Do not call';
    if (resultText && !['pending', 'skipped'].includes(call.status)) return resultText;

    const phone = getPreferredPhone(call.contact);
    if (!phone) return 'No working number';
    if (call.callbackAt && !resultText)
      return `Call back ${formatDayAndTime(call.callbackAt, timeZone, now)}`;

    const priorityText = call.priority !== 'normal' && `${CALL_PRIORITY_LABELS[call.priority]} priority`;
    const detailText = resultText || priorityText;
    const localTime = getLocalTime(phone);
    if (!localTime) return detailText || phone.label;
    return detailText ? `${detailText} · ${localTime}` : `${localTime} local time`;
  };
}

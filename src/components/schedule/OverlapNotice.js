import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useOpenSessions } from '../../hooks/useSessions';
import { findOverlappingSession, formatTimeRange } from '../../utils/schedule';
import { Notice } from '../common/Notice';

/** Warns if `session`, which is `{ id, principalId, startAt, durationMin }`, overlaps another of its principal. */
export function OverlapNotice({ session }) {
  const { timeZone } = useCampaign();
  const user = useCurrentUser();
  const { data: sessions = [] } = useOpenSessions();
  const other = findOverlappingSession(session, sessions);
  if (!other) return null;
  // No-break spaces keep the range on one line.
  const timeText = formatTimeRange(other, timeZone).replaceAll(' ', '\u00a0');
  const subject = other.principalId === user.id ? 'You already have' : `${other.principalName} already has`;
  return (
    <Notice
      tone="warning"
      title={`Overlaps ${other.title}`}
      message={`${subject} a session then (${timeText}). You can still save this.`}
    />
  );
}

import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { findNextSession } from '../../hooks/usePrincipalQueue';
import { formatDay, fromCalendarDate, toCalendarDate } from '../../utils/dates';
import { CampaignActivityCard } from './CampaignActivityCard';
import { CampaignActivitySection } from './CampaignActivitySection';
import { EmptyHome } from './EmptyHome';
import { PrincipalOverview } from './PrincipalOverview';
import { StaffOverview } from './StaffOverview';
import { UnsentResultsNotice } from './UnsentResultsNotice';

/** Cached figures can be from an earlier day, and must not pass for today's. */
function getDayName(calendarDate, timeZone, now) {
  if (calendarDate >= toCalendarDate(now, timeZone)) return 'Today';
  return formatDay(fromCalendarDate(calendarDate, timeZone), timeZone, now);
}

/** The principal's part of `home`, the staff's part, or, for an owner who makes calls, both. */
export function HomeOverview({ home, sessions }) {
  const { timeZone } = useCampaign();
  const user = useCurrentUser();
  const dayName = getDayName(home.date, timeZone, useNow());
  if (!home.hasCalls && sessions.length === 0) return <EmptyHome />;

  const { principal, staff } = home;
  const nextSession = principal && findNextSession(sessions, principal.nextSessionId, user.id);
  return (
    <>
      {principal && <PrincipalOverview figures={principal} dayName={dayName} nextSession={nextSession} />}
      {principal && staff && <CampaignActivitySection figures={staff} ownFigures={principal} />}
      {!principal && (
        <>
          <CampaignActivityCard figures={staff} dayName={dayName} />
          <UnsentResultsNotice />
        </>
      )}
      {staff && (
        <StaffOverview figures={staff} sessions={sessions.filter((session) => session !== nextSession)} />
      )}
    </>
  );
}

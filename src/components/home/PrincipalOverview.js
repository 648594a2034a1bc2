import { usePrincipalQueue } from '../../hooks/usePrincipalQueue';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { MetricCard, MetricRow } from '../common/MetricCard';
import { SectionHeading } from '../common/SectionHeading';
import { ReminderPromptNotice } from '../reminders/PermissionNotices';
import { NextSessionCard } from './NextSessionCard';
import { NoSessionCard } from './NoSessionCard';
import { UnsentResultsNotice } from './UnsentResultsNotice';
import { UpFirstList } from './UpFirstList';

/** `figures` is `Home.principal`, and `dayName` the day that they are from. */
export function PrincipalOverview({ figures, dayName, nextSession }) {
  const { session, calls, callbackCount, isLoading } = usePrincipalQueue(nextSession);
  return (
    <>
      {session ? (
        <NextSessionCard session={session} />
      ) : (
        <NoSessionCard calls={calls} callbackCount={callbackCount} isLoading={isLoading} />
      )}
      {session?.status === 'scheduled' && <ReminderPromptNotice />}
      <SectionHeading title={dayName} />
      <MetricRow>
        <MetricCard icon="list" value={formatCount(figures.queueCount)} label="In queue" />
        <MetricCard
          icon="ribbon"
          tone="warning"
          value={formatMoney(figures.pledgedTodayCents)}
          label="Pledged"
        />
        <MetricCard icon="cash" tone="success" value={formatMoney(figures.raisedTodayCents)} label="Raised" />
      </MetricRow>
      <UnsentResultsNotice />
      <UpFirstList calls={calls} sessionId={session?.id} />
    </>
  );
}

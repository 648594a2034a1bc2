import { formatMoney } from '../../utils/money';
import { ListGroup } from '../common/ListGroup';
import { MetricCard, MetricRow } from '../common/MetricCard';
import { SectionHeading } from '../common/SectionHeading';
import { LiveCallRow } from './LiveCall';

/** The campaign's `figures` below an owner's `ownFigures`. Totals that equal the owner's are not repeated. */
export function CampaignActivitySection({ figures, ownFigures }) {
  const { liveCalls, pledgedTodayCents, raisedTodayCents } = figures;
  const hasOtherTotals =
    pledgedTodayCents !== ownFigures.pledgedTodayCents || raisedTodayCents !== ownFigures.raisedTodayCents;
  return (
    <>
      <SectionHeading title="Campaign" />
      {liveCalls.length > 0 && (
        <ListGroup>
          {liveCalls.map((liveCall) => (
            <LiveCallRow key={liveCall.attemptId} liveCall={liveCall} />
          ))}
        </ListGroup>
      )}
      {hasOtherTotals && (
        <MetricRow>
          <MetricCard
            icon="ribbon"
            tone="warning"
            value={formatMoney(pledgedTodayCents)}
            label="Team pledged"
          />
          <MetricCard icon="cash" tone="success" value={formatMoney(raisedTodayCents)} label="Team raised" />
        </MetricRow>
      )}
    </>
  );
}

import { useCampaign } from '../../contexts/CampaignContext';
import { useCallActions } from '../../hooks/useCallActions';
import { useOpenCallThread } from '../../hooks/useOpenCallThread';
import { formatShortDate, formatDayAndTime, fromCalendarDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { Notice } from '../common/Notice';

function describePledge({ amountCents, dueDate }, timeZone) {
  const dueText = formatShortDate(fromCalendarDate(dueDate, timeZone), timeZone);
  return `Pledged ${formatMoney(amountCents)}, expected ${dueText}.`;
}

/** What the caller must know before dialing: an opt-out, a skip, a callback time and an open pledge. */
export function CallNotices({ call }) {
  const { timeZone } = useCampaign();
  const { unskipCall } = useCallActions();
  const { openThread } = useOpenCallThread(call);
  const { doNotCall, openPledge, firstName } = call.contact;
  return (
    <>
      {doNotCall && (
        <Notice
          tone="danger"
          icon="ban"
          title="Do not call"
          message={`No one in the campaign can call ${firstName}.`}
          action={{ label: 'Review', onPress: () => openThread(call.contact.phones[0]) }}
        />
      )}
      {call.status === 'skipped' && (
        <Notice
          icon="play-skip-forward"
          title="Skipped"
          message="This call won't come up during call time."
          action={{ label: 'Put back', onPress: () => unskipCall(call) }}
        />
      )}
      {call.callbackAt && call.status === 'pending' && (
        <Notice
          icon="time"
          title="Asked for a call back"
          message={formatDayAndTime(call.callbackAt, timeZone)}
        />
      )}
      {openPledge && (
        <Notice
          tone="warning"
          icon="ribbon"
          title={`Open pledge: ${formatMoney(openPledge.balanceCents)} still to come`}
          message={describePledge(openPledge, timeZone)}
        />
      )}
    </>
  );
}

import { SessionForm } from '../../components/schedule/SessionForm';
import { useCampaign } from '../../contexts/CampaignContext';
import { getNewSessionValues } from '../../utils/sessionForm';

/**
 * Route parameters: `{ callIds?, date? }`. Without `callIds`, the user chooses among the unassigned calls.
 * `date` is the calendar date to suggest.
 */
export function NewSessionPage({ route }) {
  const { timeZone } = useCampaign();
  return (
    <SessionForm mode="new" getDefaultValues={() => getNewSessionValues(route.params ?? {}, timeZone)} />
  );
}

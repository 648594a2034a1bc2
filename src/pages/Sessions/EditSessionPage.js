import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SESSION_FORM_LABELS, SessionForm } from '../../components/schedule/SessionForm';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSessionById } from '../../hooks/useSessions';
import { getDuplicateValues, getSavedSessionValues } from '../../utils/sessionForm';

/** Route parameters: `{ sessionId, mode }`, where `mode` is `edit`, `reschedule` or `duplicate`. */
export function EditSessionPage({ route }) {
  const { sessionId, mode } = route.params;
  const { timeZone } = useCampaign();
  const sessionQuery = useSessionById(sessionId);
  const session = sessionQuery.data;
  if (!session) {
    return (
      <Page title={SESSION_FORM_LABELS[mode].title} leading="close">
        <QueryView query={sessionQuery} />
      </Page>
    );
  }
  const getValues = mode === 'duplicate' ? getDuplicateValues : getSavedSessionValues;
  return <SessionForm mode={mode} session={session} getDefaultValues={() => getValues(session, timeZone)} />;
}

import { useQueryClient } from '@tanstack/react-query';
import { refreshSummaries } from '../../api/queryCache';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SessionList } from '../../components/sessions/SessionList';
import { useCampaign } from '../../contexts/CampaignContext';
import { useOpenSessions } from '../../hooks/useSessions';

export function SessionsPage({ navigation }) {
  const campaign = useCampaign();
  const queryClient = useQueryClient();
  const sessionsQuery = useOpenSessions();
  return (
    <Page
      title="Sessions"
      leading="menu"
      onRefresh={() => refreshSummaries(queryClient, campaign.id)}
      footer={<Button label="New session" icon="add" onPress={() => navigation.navigate('NewSession')} />}
    >
      <QueryView query={sessionsQuery}>{(sessions) => <SessionList openSessions={sessions} />}</QueryView>
    </Page>
  );
}

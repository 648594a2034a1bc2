import { useQueryClient } from '@tanstack/react-query';
import { refreshSummaries } from '../../api/queryCache';
import { Button } from '../../components/common/Button';
import { IconBox } from '../../components/common/IconBox';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SectionHeading } from '../../components/common/SectionHeading';
import { PastSessions } from '../../components/sessions/PastSessions';
import { SessionCard } from '../../components/sessions/SessionCard';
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
      <QueryView query={sessionsQuery}>
        {(sessions) => (
          <>
            <SectionHeading title="Coming up" />
            {sessions.map((session) => (
              <SessionCard key={session.id} session={session} />
            ))}
            {sessions.length === 0 && (
              <ListGroup>
                <ListRow
                  title="Nothing scheduled"
                  subtitle="A session is a block of time with a list of people to call."
                  leading={<IconBox icon="calendar" />}
                />
              </ListGroup>
            )}
            <SectionHeading title="Past" />
            <PastSessions />
          </>
        )}
      </QueryView>
    </Page>
  );
}

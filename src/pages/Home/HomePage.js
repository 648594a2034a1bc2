import { useQueryClient } from '@tanstack/react-query';
import { refreshCampaign } from '../../api/queryCache';
import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { CallerIdNotice } from '../../components/home/CallerIdNotice';
import { HomeOverview } from '../../components/home/HomeOverview';
import { InboxButton } from '../../components/texts/InboxButton';
import { useCampaign } from '../../contexts/CampaignContext';
import { useHome } from '../../hooks/useCampaigns';
import { useResumeAttempt } from '../../hooks/useResumeAttempt';
import { useOpenSessions } from '../../hooks/useSessions';

export function HomePage({ navigation }) {
  const campaign = useCampaign();
  const queryClient = useQueryClient();
  const homeQuery = useHome();
  const sessionsQuery = useOpenSessions();
  useResumeAttempt();

  const refresh = () => refreshCampaign(queryClient, campaign.id);
  const overviewQuery = {
    data: homeQuery.data && sessionsQuery.data && { home: homeQuery.data, sessions: sessionsQuery.data },
    error: homeQuery.error ?? sessionsQuery.error,
  };
  return (
    <Page
      title={campaign.name}
      leading="menu"
      actions={
        <>
          {campaign.role !== 'staff' && <InboxButton />}
          <IconButton
            icon="search"
            label="Search contacts"
            onPress={() => navigation.navigate('ContactSearch')}
          />
        </>
      }
      onRefresh={refresh}
    >
      <CallerIdNotice />
      <QueryView query={overviewQuery}>{(overview) => <HomeOverview {...overview} />}</QueryView>
    </Page>
  );
}

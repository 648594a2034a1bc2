import { useQueryClient } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import { refreshSummaries } from '../../api/queryCache';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { RemindersOffNotice } from '../../components/reminders/RemindersOffNotice';
import { Agenda } from '../../components/schedule/Agenda';
import { WeekStrip } from '../../components/schedule/WeekStrip';
import { useCampaign } from '../../contexts/CampaignContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSchedule } from '../../hooks/useSchedule';
import { useScheduleStyles } from '../../styles/scheduleStyles';

export function SchedulePage({ navigation }) {
  const campaign = useCampaign();
  const queryClient = useQueryClient();
  const styles = useScheduleStyles();
  const schedule = useSchedule();
  const refreshControl = useRefreshControl(() => refreshSummaries(queryClient, campaign.id));
  const openNewSession = () => navigation.navigate('NewSession', { date: schedule.selectedDate });

  return (
    <Page
      title="Schedule"
      leading="menu"
      actions={
        <IconButton
          icon="albums-outline"
          label="Past sessions"
          onPress={() => navigation.navigate('PastSessions')}
        />
      }
      isScrollable={false}
      footer={<Button label="Schedule session" icon="add" onPress={openNewSession} />}
    >
      <WeekStrip schedule={schedule} />
      {/* The key scrolls back to the top when another day is selected. */}
      <ScrollView
        key={schedule.selectedDate}
        refreshControl={refreshControl}
        contentContainerStyle={styles.agenda}
      >
        <RemindersOffNotice />
        <QueryView query={schedule.openQuery}>{() => <Agenda schedule={schedule} />}</QueryView>
      </ScrollView>
    </Page>
  );
}

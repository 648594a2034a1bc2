import { useNavigation } from '@react-navigation/native';
import { formatCount, pluralize } from '../../utils/numbers';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { MetricCard, MetricRow } from '../common/MetricCard';
import { SectionHeading } from '../common/SectionHeading';
import { AwaitingExportRow } from '../integrations/AwaitingExportRow';
import { SyncErrorCard } from '../integrations/SyncErrorCard';
import { SessionCard } from '../sessions/SessionCard';

/** The staff's shortcuts and the open `sessions`. */
export function StaffOverview({ figures, sessions }) {
  const { unassignedCallCount, inboxCallCount, syncErrorCount, awaitingExportCount } = figures;
  const navigation = useNavigation();
  const openNewSession = () => navigation.navigate('NewSession');
  return (
    <>
      <MetricRow>
        <MetricCard
          icon="cloud-upload"
          value="Import"
          label="CSV file"
          onPress={() => navigation.navigate('Import')}
        />
        <MetricCard
          icon="extension-puzzle"
          tone="success"
          value={formatCount(inboxCallCount)}
          label="In the inbox"
          onPress={() => navigation.navigate('ExtensionInbox')}
        />
        <SyncErrorCard count={syncErrorCount} />
      </MetricRow>
      {(unassignedCallCount > 0 || awaitingExportCount > 0) && (
        <ListGroup>
          {unassignedCallCount > 0 && (
            <ListRow
              title={pluralize(unassignedCallCount, 'unassigned call')}
              leading={<IconBox icon="file-tray" tone="warning" />}
              trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
              onPress={() => navigation.navigate('UnassignedCalls')}
            />
          )}
          {awaitingExportCount > 0 && <AwaitingExportRow count={awaitingExportCount} />}
        </ListGroup>
      )}
      <SectionHeading title="Sessions" action={{ label: 'New session', onPress: openNewSession }} />
      {sessions.map((session) => (
        <SessionCard key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <ListGroup>
          <ListRow
            title="Plan the next session"
            subtitle="Set aside a time and choose who to call."
            leading={<IconBox icon="calendar" />}
            onPress={openNewSession}
          />
        </ListGroup>
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/numbers';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { IconBox } from '../common/IconBox';
import { MetricCard, MetricRow } from '../common/MetricCard';
import { SectionHeading } from '../common/SectionHeading';
import { SessionCard } from '../sessions/SessionCard';

/** The staff's shortcuts and the open `sessions`. */
export function StaffOverview({ unassignedCallCount, sessions }) {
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
          icon="person-add"
          tone="success"
          value="Add"
          label="One call"
          onPress={() => navigation.navigate('AddCall')}
        />
        <MetricCard
          icon="file-tray"
          tone="warning"
          value={formatCount(unassignedCallCount)}
          label="Unassigned"
          onPress={() => navigation.navigate('UnassignedCalls')}
        />
      </MetricRow>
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

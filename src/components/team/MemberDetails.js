import { useNavigation } from '@react-navigation/native';
import { useMemberActions } from '../../hooks/useMemberActions';
import { ROLE_LABELS } from '../../utils/labels';
import { formatCount } from '../../utils/numbers';
import { ListGroup } from '../common/ListGroup';
import { MetricCard, MetricRow } from '../common/MetricCard';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { PersonCard } from '../settings/PersonCard';
import { SettingsRow } from '../settings/SettingsRow';
import { RoleOptions } from './RoleOptions';

export function MemberDetails({ member }) {
  const { userId, displayName, role } = member;
  const navigation = useNavigation();
  const { confirmRoleChange, confirmRemoval, isPending } = useMemberActions(member);

  return (
    <>
      <PersonCard person={member} caption={ROLE_LABELS[role]} />
      {member.isOnCall && <Notice tone="success" icon="call" message="On a call right now" />}
      {role === 'principal' && (
        <MetricRow>
          <MetricCard icon="calendar" value={formatCount(member.openSessionCount)} label="Open sessions" />
          <MetricCard
            icon="list"
            tone="warning"
            value={formatCount(member.openCallCount)}
            label="Remaining calls"
          />
        </MetricRow>
      )}
      <SectionHeading title="Role" />
      <RoleOptions value={role} isDisabled={isPending} onChange={confirmRoleChange} />
      <SectionHeading title="Access" />
      <ListGroup>
        <SettingsRow
          icon="key"
          tone="warning"
          title="Transfer ownership"
          isDisabled={isPending}
          onPress={() => navigation.navigate('TransferOwnership', { userId, displayName })}
        />
        <SettingsRow
          icon="person-remove"
          tone="danger"
          title="Remove from campaign"
          hasChevron={false}
          isDisabled={isPending}
          onPress={confirmRemoval}
        />
      </ListGroup>
    </>
  );
}

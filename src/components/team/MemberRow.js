import { useNavigation } from '@react-navigation/native';
import { ROLE_LABELS } from '../../utils/labels';
import { ROLE_DISPLAY } from '../../utils/team';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { PersonRow } from './PersonRow';

export function MemberRow({ member: { userId, displayName, email, role } }) {
  const navigation = useNavigation();
  const { tone } = ROLE_DISPLAY[role];
  const isViewer = role === 'owner';
  return (
    <PersonRow
      leading={<Avatar name={displayName} tone={tone} />}
      title={isViewer ? `${displayName} (you)` : displayName}
      badge={<Badge label={ROLE_LABELS[role]} tone={tone} />}
      subtitle={email}
      trailingIcon="chevron-forward"
      onPress={isViewer ? undefined : () => navigation.navigate('TeamMember', { userId })}
    />
  );
}

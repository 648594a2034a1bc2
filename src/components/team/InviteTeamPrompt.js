import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useMembers } from '../../hooks/useCampaigns';
import { ListGroup } from '../common/ListGroup';
import { SettingsRow } from '../settings/SettingsRow';

/** Offers inviting to an owner who is the campaign's only member. */
export function InviteTeamPrompt() {
  const navigation = useNavigation();
  const { role } = useCampaign();
  const { data: members } = useMembers();
  if (role !== 'owner' || members?.length !== 1) return null;
  return (
    <ListGroup>
      <SettingsRow
        icon="people"
        title="Invite your team"
        subtitle="Add your candidate and staff by email."
        onPress={() => navigation.navigate('InviteMember')}
      />
    </ListGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { EmptyState } from '../common/EmptyState';
import { InviteTeamPrompt } from '../team/InviteTeamPrompt';

export function EmptyHome() {
  const navigation = useNavigation();
  const { role } = useCampaign();
  const addAction = { label: 'Add a call', icon: 'add', onPress: () => navigation.navigate('AddCall') };

  if (role === 'principal') {
    return (
      <EmptyState
        icon="call"
        title="Who will you call first?"
        message="Lists that your staff build for you show up here. Have someone in mind? Add them and call right away."
        action={addAction}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="call"
        title="Who will you call first?"
        message="Bring in your donors from a spreadsheet or your CRM's export, or start with one name."
        action={{ label: 'Import a CSV', icon: 'cloud-upload', onPress: () => navigation.navigate('Import') }}
        secondaryAction={addAction}
      />
      <InviteTeamPrompt />
    </>
  );
}

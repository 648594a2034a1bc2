import { LaunchView } from '../components/common/LaunchView';
import { QueryView } from '../components/common/QueryView';
import { useCampaignSelection } from '../hooks/useCampaigns';
import { useReceivedInvitations } from '../hooks/useReceivedInvitations';
import { CallerIdPage } from '../pages/Campaigns/CallerIdPage';
import { CampaignPickerPage } from '../pages/Campaigns/CampaignPickerPage';
import { CreateCampaignPage } from '../pages/Campaigns/CreateCampaignPage';
import { SettingsPage } from '../pages/Settings/SettingsPage';
import { accountScreens } from './accountScreens';
import { StackContainer, StackScreen } from './StackContainer';

/** The pages of a signed-in user while none of their `campaigns` is selected. */
export function SetupNavigator({ campaigns }) {
  const invitationsQuery = useReceivedInvitations();
  // An id that is still selected belongs to a campaign that the user has lost, which the picker explains.
  const [selectedCampaignId] = useCampaignSelection();
  const isNewUser = campaigns.length === 0 && selectedCampaignId === null;

  // After a failed request the user still gets to Create campaign, which accepts an invitation code.
  if (isNewUser && !invitationsQuery.isFetched) {
    return (
      <LaunchView>
        <QueryView query={invitationsQuery} />
      </LaunchView>
    );
  }
  const hasInvitation = invitationsQuery.data?.length > 0;
  return (
    <StackContainer initialRouteName={isNewUser && !hasInvitation ? 'CreateCampaign' : 'CampaignPicker'}>
      <StackScreen name="CampaignPicker" component={CampaignPickerPage} />
      <StackScreen name="CreateCampaign" component={CreateCampaignPage} />
      <StackScreen name="CallerId" component={CallerIdPage} />
      <StackScreen name="Settings" component={SettingsPage} />
      {accountScreens}
    </StackContainer>
  );
}

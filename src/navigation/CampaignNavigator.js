import { useEffect } from 'react';
import { CallControllerProvider } from '../components/dialer/CallControllerProvider';
import { CampaignSync } from '../components/workspace/CampaignSync';
import { AddCallPage } from '../pages/Calls/AddCallPage';
import { AttachCallsPage } from '../pages/Calls/AttachCallsPage';
import { CallDetailPage } from '../pages/Calls/CallDetailPage';
import { CallListPage } from '../pages/Calls/CallListPage';
import { CallerIdPage } from '../pages/Campaigns/CallerIdPage';
import { CampaignPickerPage } from '../pages/Campaigns/CampaignPickerPage';
import { CreateCampaignPage } from '../pages/Campaigns/CreateCampaignPage';
import { ContactSearchPage } from '../pages/Contacts/ContactSearchPage';
import { DialerPage } from '../pages/Dialer/DialerPage';
import { ResultPage } from '../pages/Dialer/ResultPage';
import { PairBrowserPage } from '../pages/Extension/PairBrowserPage';
import { PairedBrowsersPage } from '../pages/Extension/PairedBrowsersPage';
import { ImportPage } from '../pages/Import/ImportPage';
import { ConnectCrmPage } from '../pages/Integrations/ConnectCrmPage';
import { ListenerResultPage } from '../pages/Listen/ListenerResultPage';
import { ListenPage } from '../pages/Listen/ListenPage';
import { EditSessionPage } from '../pages/Sessions/EditSessionPage';
import { NewSessionPage } from '../pages/Sessions/NewSessionPage';
import { PastSessionsPage } from '../pages/Sessions/PastSessionsPage';
import { SessionSummaryPage } from '../pages/Sessions/SessionSummaryPage';
import { NotificationSettingsPage } from '../pages/Settings/NotificationSettingsPage';
import { CallSettingsPage } from '../pages/Settings/CallSettingsPage';
import { CampaignDetailsPage } from '../pages/Settings/CampaignDetailsPage';
import { DeleteCampaignPage } from '../pages/Settings/DeleteCampaignPage';
import { VerifyPhonePage } from '../pages/Settings/VerifyPhonePage';
import { UnsentChangesPage } from '../pages/Sync/UnsentChangesPage';
import { InviteMemberPage } from '../pages/Team/InviteMemberPage';
import { TeamMemberPage } from '../pages/Team/TeamMemberPage';
import { TransferOwnershipPage } from '../pages/Team/TransferOwnershipPage';
import { EditVoicemailPage } from '../pages/Voicemails/EditVoicemailPage';
import { RecordVoicemailPage } from '../pages/Voicemails/RecordVoicemailPage';
import { TextTemplatePage } from '../pages/Texts/TextTemplatePage';
import { TextTemplatesPage } from '../pages/Texts/TextTemplatesPage';
import { ThreadPage } from '../pages/Texts/ThreadPage';
import { clearFeedback } from '../stores/feedbackStore';
import { accountScreens } from './accountScreens';
import { SidebarNavigator } from './SidebarNavigator';
import { StackContainer, StackScreen } from './StackContainer';

/** The pages of the selected campaign. Each page documents its route parameters. */
export function CampaignNavigator() {
  useEffect(() => clearFeedback, []);

  return (
    <CallControllerProvider>
      <CampaignSync />
      <StackContainer>
        <StackScreen name="Main" component={SidebarNavigator} />
        <StackScreen name="CallList" component={CallListPage} />
        <StackScreen name="CallDetail" component={CallDetailPage} />
        <StackScreen name="AddCall" component={AddCallPage} />
        <StackScreen name="AttachCalls" component={AttachCallsPage} />
        <StackScreen name="ContactSearch" component={ContactSearchPage} />
        <StackScreen name="NewSession" component={NewSessionPage} />
        <StackScreen name="EditSession" component={EditSessionPage} />
        <StackScreen name="PastSessions" component={PastSessionsPage} />
        <StackScreen name="SessionSummary" component={SessionSummaryPage} />
        <StackScreen name="Dialer" component={DialerPage} options={{ gestureEnabled: false }} />
        <StackScreen name="Result" component={ResultPage} />
        <StackScreen name="Listen" component={ListenPage} />
        <StackScreen name="ListenerResult" component={ListenerResultPage} />
        <StackScreen name="CallSettings" component={CallSettingsPage} />
        <StackScreen name="VerifyPhone" component={VerifyPhonePage} />
        <StackScreen name="Thread" component={ThreadPage} />
        <StackScreen name="TextTemplates" component={TextTemplatesPage} />
        <StackScreen name="TextTemplate" component={TextTemplatePage} />
        <StackScreen name="Import" component={ImportPage} />
        <StackScreen name="PairedBrowsers" component={PairedBrowsersPage} />
        <StackScreen name="PairBrowser" component={PairBrowserPage} />
        <StackScreen name="ConnectCrm" component={ConnectCrmPage} />
        <StackScreen name="NotificationSettings" component={NotificationSettingsPage} />
        <StackScreen name="UnsentChanges" component={UnsentChangesPage} />
        <StackScreen name="CampaignPicker" component={CampaignPickerPage} />
        <StackScreen name="CreateCampaign" component={CreateCampaignPage} />
        <StackScreen name="CallerId" component={CallerIdPage} />
        <StackScreen name="CampaignDetails" component={CampaignDetailsPage} />
        <StackScreen name="DeleteCampaign" component={DeleteCampaignPage} />
        <StackScreen name="InviteMember" component={InviteMemberPage} />
        <StackScreen name="TeamMember" component={TeamMemberPage} />
        <StackScreen name="TransferOwnership" component={TransferOwnershipPage} />
        <StackScreen name="RecordVoicemail" component={RecordVoicemailPage} />
        <StackScreen name="EditVoicemail" component={EditVoicemailPage} />
        {accountScreens}
      </StackContainer>
    </CallControllerProvider>
  );
}

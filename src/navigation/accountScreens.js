import { ChangePasswordPage } from '../pages/Settings/ChangePasswordPage';
import { DeleteAccountPage } from '../pages/Settings/DeleteAccountPage';
import { PrivacyPage } from '../pages/Settings/PrivacyPage';
import { ProfilePage } from '../pages/Settings/ProfilePage';
import { InvitationCodePage } from '../pages/Team/InvitationCodePage';
import { StackScreen } from './StackContainer';

/** The pages that are available with and without a selected campaign. */
export const accountScreens = (
  <>
    <StackScreen name="InvitationCode" component={InvitationCodePage} />
    <StackScreen name="Profile" component={ProfilePage} />
    <StackScreen name="ChangePassword" component={ChangePasswordPage} />
    <StackScreen name="Privacy" component={PrivacyPage} />
    <StackScreen name="DeleteAccount" component={DeleteAccountPage} />
  </>
);

import { LineNotice } from '../../components/callSettings/LineNotice';
import { UserPhoneSection } from '../../components/callSettings/UserPhoneSection';
import { AppText } from '../../components/common/AppText';
import { IconBox } from '../../components/common/IconBox';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { useCallState } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallChannel, usePreferredChannel } from '../../hooks/useCallChannel';
import { useUserPhone } from '../../hooks/useUserPhone';
import { isLive } from '../../utils/activeCall';
import { CHANNEL_DISPLAY } from '../../utils/labels';
import { formatPhone } from '../../utils/phones';

/** The user's choice, on this device, of how calls are placed. No route parameters. */
export function CallSettingsPage({ navigation }) {
  const { id: campaignId, country, role } = useCampaign();
  const { channel, availableChannels, hasTelephony, needsCallerId } = useCallChannel();
  const [, setPreferredChannel] = usePreferredChannel();
  const isOnCall = useCallState((state) => isLive(state.activeCall));
  const { data: userPhone } = useUserPhone();
  const verifyAction = {
    label: 'Verify caller ID',
    onPress: () => navigation.navigate('CallerId', { campaignId }),
  };

  function selectChannel(selectedChannel) {
    // If the number could not be loaded, the server checks it at the next dial.
    if (selectedChannel === 'phone' && userPhone?.e164 === null) navigation.navigate('VerifyPhone');
    else setPreferredChannel(selectedChannel);
  }

  return (
    <Page title="How you call">
      <AppText color="textSecondary">This applies to your next call from this phone.</AppText>
      {!hasTelephony && (
        <Notice message="Your campaign's server isn't set up to place calls, so they use your phone's dialer." />
      )}
      {needsCallerId && (
        <Notice
          tone="warning"
          message="Until the campaign's caller ID is verified, calls use your phone's dialer."
          action={role === 'owner' && verifyAction}
        />
      )}
      <ListGroup role="radiogroup" aria-label="How you call">
        {Object.entries(CHANNEL_DISPLAY).map(([option, { label, icon, description }]) => (
          <ListRow
            key={option}
            title={label}
            subtitle={description}
            leading={<IconBox icon={icon} />}
            isSelected={option === channel}
            isDisabled={!availableChannels.includes(option)}
            onPress={() => selectChannel(option)}
          />
        ))}
      </ListGroup>
      {!isOnCall && <LineNotice />}
      {userPhone?.e164 && <UserPhoneSection phoneText={formatPhone(userPhone, country)} />}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useCallState } from '../../contexts/CallControllerContext';
import { useDropBlockedReason } from '../../hooks/useDropBlockedReason';
import { useTextingStatus } from '../../hooks/useTexts';
import { useIsOnline } from '../../stores/connectionStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';
import { TextButton } from '../texts/TextButton';
import { DropVoicemailButton } from '../voicemail/DropVoicemailButton';

function getBlockedReason(contact, phone, isOnline, activeCall) {
  if (contact.doNotCall) return `${contact.firstName} is on the do-not-call list.`;
  if (!phone) return 'No working number. Add or correct one above.';
  if (activeCall) return `Finish your call with ${activeCall.call.contact.firstName} first.`;
  return isOnline ? null : 'No connection';
}

/** Dials `phone`, which is undefined if the contact has no usable number. */
export function CallFooter({ call, phone }) {
  const navigation = useNavigation();
  const styles = useLayoutStyles();
  const { unavailableMessage } = useTextingStatus();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const activeCall = useCallState((state) => state.activeCall);
  const blockedReason = getBlockedReason(call.contact, phone, useIsOnline(), activeCall);
  const dropBlockedReason = useDropBlockedReason(call.contact);

  function openDialer() {
    const { sessionId, id: callId, contactId } = call;
    navigation.navigate('Dialer', { sessionId, callId, contactId, e164: phone.e164, isDialRequested: true });
  }

  // Number pads and multiline fields have no key that ends editing, and Call must not dial an unsaved number.
  if (isKeyboardVisible)
    return <Button label="Done" variant="secondary" isCompact onPress={() => Keyboard.dismiss()} />;
  return (
    <>
      <FooterNote text={blockedReason ?? unavailableMessage} />
      {!blockedReason && <FooterNote text={dropBlockedReason} />}
      <View style={styles.wrappingRow}>
        <TextButton call={call} phone={phone} style={styles.grow} />
        <DropVoicemailButton
          call={call}
          phone={phone}
          isDisabled={Boolean(blockedReason ?? dropBlockedReason)}
        />
        <Button
          label="Call"
          icon="call"
          variant="call"
          isDisabled={Boolean(blockedReason)}
          onPress={openDialer}
          style={styles.grow}
        />
      </View>
    </>
  );
}

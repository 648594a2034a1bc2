import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useIsOnline } from '../../stores/connectionStore';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';

function getBlockedReason(contact, phone, isOnline) {
  if (contact.doNotCall) return `${contact.firstName} is on the do-not-call list.`;
  if (!phone) return 'No working number. Add or correct one above.';
  return isOnline ? null : 'No connection';
}

/** Dials `phone`, which is undefined if the contact has no usable number. */
export function CallFooter({ call, phone }) {
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const blockedReason = getBlockedReason(call.contact, phone, useIsOnline());

  function openDialer() {
    const { sessionId, id: callId, contactId } = call;
    navigation.navigate('Dialer', { sessionId, callId, contactId, e164: phone.e164, isDialRequested: true });
  }

  // Number pads and multiline fields have no key that ends editing, and Call must not dial an unsaved number.
  if (isKeyboardVisible)
    return <Button label="Done" variant="secondary" isCompact onPress={() => Keyboard.dismiss()} />;
  return (
    <>
      <FooterNote text={blockedReason} />
      <Button
        label="Call"
        icon="call"
        variant="call"
        isDisabled={Boolean(blockedReason)}
        onPress={openDialer}
      />
    </>
  );
}

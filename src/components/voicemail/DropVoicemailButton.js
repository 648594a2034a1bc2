import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useVoicemailStyles } from '../../styles/voicemailStyles';
import { Button } from '../common/Button';
import { DropSheet } from './DropSheet';

/** Opens the drop sheet for `call`, and then the Dialer, which dials `phone` with the drop requested. */
export function DropVoicemailButton({ call, phone, isDisabled }) {
  const styles = useVoicemailStyles();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPage(routeName, params) {
    setIsSheetOpen(false);
    navigation.navigate(routeName, params);
  }

  function openDialer(voicemailId) {
    const { sessionId, id: callId, contactId } = call;
    openPage('Dialer', {
      sessionId,
      callId,
      contactId,
      e164: phone.e164,
      isDialRequested: true,
      voicemailId,
    });
  }

  return (
    <>
      <Button
        label="Drop voicemail"
        icon="recording"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.dropButton}
      />
      {isSheetOpen && phone && (
        <DropSheet
          contact={call.contact}
          phone={phone}
          onDrop={openDialer}
          onRecord={() => openPage('RecordVoicemail')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

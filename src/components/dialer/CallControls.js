import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCallController } from '../../contexts/CallControllerContext';
import { useIsOnline } from '../../stores/connectionStore';
import { showErrorToast } from '../../stores/feedbackStore';
import { useDialerStyles } from '../../styles/dialerStyles';
import { describeError } from '../../utils/errorMessages';
import { KeypadSheet } from './KeypadSheet';
import { RoundControl } from './RoundControl';

function AppAudioControls() {
  const { isMuted, isSpeakerOn, setMuted, setSpeakerOn } = useStore(useCallController().audioStore);
  return (
    <>
      <RoundControl label="Mute" icon="mic-off" isOn={isMuted} onPress={() => setMuted(!isMuted)} />
      <RoundControl
        label="Speaker"
        icon="volume-high"
        isOn={isSpeakerOn}
        onPress={() => setSpeakerOn(!isSpeakerOn)}
      />
    </>
  );
}

/** Shows only the state that the server has confirmed, so that the user is never wrongly told they are muted. */
function ServerMuteControl({ isMuted, isDisabled }) {
  const { setCallerMuted } = useCallController();
  return (
    <RoundControl
      label="Mute"
      icon="mic-off"
      isOn={isMuted}
      isDisabled={isDisabled}
      onPress={() => setCallerMuted(!isMuted).catch(showErrorToast)}
    />
  );
}

function KeypadControl({ sentDigits, isDisabled }) {
  const { sendDigit } = useCallController();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function pressDigit(digit) {
    setErrorMessage(null);
    sendDigit(digit).catch((error) => setErrorMessage(`${digit} wasn't sent. ${describeError(error)}`));
  }

  return (
    <>
      <RoundControl label="Keypad" icon="keypad" isDisabled={isDisabled} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <KeypadSheet
          sentDigits={sentDigits}
          errorMessage={errorMessage}
          onPressDigit={pressDigit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The controls of a call on the `app` or the `phone` channel. `children` are further controls, before End. */
export function CallControls({
  activeCall: { channel, phase, isAccepted, isCallerMuted, sentDigits },
  children,
}) {
  const styles = useDialerStyles();
  const { hangUp } = useCallController();
  const isOnline = useIsOnline();
  return (
    <View style={styles.controls}>
      {channel === 'app' ? (
        <AppAudioControls />
      ) : (
        <ServerMuteControl isMuted={isCallerMuted} isDisabled={!isOnline || !isAccepted} />
      )}
      <KeypadControl sentDigits={sentDigits} isDisabled={!isOnline || phase !== 'connected'} />
      {children}
      <RoundControl label="End" aria-label="End call" isHangUp onPress={hangUp} />
    </View>
  );
}

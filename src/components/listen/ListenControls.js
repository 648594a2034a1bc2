import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useListenController } from '../../contexts/ListenControllerContext';
import { useDialerStyles } from '../../styles/dialerStyles';
import { isHearingCall } from '../../utils/listening';
import { SwitchRow } from '../common/SwitchRow';
import { RoundControl } from '../dialer/RoundControl';

export function ListenControls({ listening, onOpenResult }) {
  const styles = useDialerStyles();
  const { audioStore, setFollowing, stopListening } = useListenController();
  const { isSpeakerOn, setSpeakerOn } = useStore(audioStore);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.followRow}>
          <SwitchRow
            icon="repeat"
            label="Follow the session"
            value={listening.isFollowing}
            onChange={setFollowing}
          />
        </View>
      )}
      <View style={styles.controls}>
        <RoundControl
          label="Speaker"
          icon="volume-high"
          isOn={isSpeakerOn}
          isDisabled={!isHearingCall(listening)}
          onPress={() => setSpeakerOn(!isSpeakerOn)}
        />
        <RoundControl label="Result" icon="ribbon" onPress={onOpenResult} />
        <RoundControl label="Leave" isHangUp onPress={stopListening} />
      </View>
    </>
  );
}

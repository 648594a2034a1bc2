import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCallController } from '../../contexts/CallControllerContext';
import { useDialerStyles } from '../../styles/dialerStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ICON_SIZE = 26;

function ToggleControl({ label, icon, isOn, onChange }) {
  const styles = useDialerStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.control}
    >
      <View style={[styles.controlCircle, isOn && styles.activeControlCircle]}>
        <Icon name={icon} size={ICON_SIZE} color={isOn ? 'background' : 'text'} />
      </View>
      <AppText variant="secondary">{label}</AppText>
    </Touchable>
  );
}

export function CallControls() {
  const styles = useDialerStyles();
  const { audioStore, hangUp } = useCallController();
  const { isMuted, isSpeakerOn, setMuted, setSpeakerOn } = useStore(audioStore);
  return (
    <View style={styles.controls}>
      <ToggleControl label="Mute" icon="mic-off" isOn={isMuted} onChange={setMuted} />
      <ToggleControl label="Speaker" icon="volume-high" isOn={isSpeakerOn} onChange={setSpeakerOn} />
      <Touchable aria-label="End call" onPress={hangUp} style={styles.control}>
        <View style={[styles.controlCircle, styles.endControlCircle]}>
          <Icon name="call" size={ICON_SIZE} color="onPrimary" style={styles.endIcon} />
        </View>
        <AppText variant="secondary">End</AppText>
      </Touchable>
    </View>
  );
}

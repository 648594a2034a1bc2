import { View } from 'react-native';
import { useDialerStyles } from '../../styles/dialerStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ICON_SIZE = 26;

/** A button of a call screen's footer. With `isOn`, it is a switch. `isHangUp` gives the red handset. */
export function RoundControl({ label, icon, isOn, isHangUp, isDisabled, onPress, ...pressableProps }) {
  const styles = useDialerStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View
        style={[
          styles.controlCircle,
          isOn && styles.activeControlCircle,
          isHangUp && styles.endControlCircle,
        ]}
      >
        <Icon
          name={isHangUp ? 'call' : icon}
          size={ICON_SIZE}
          color={isOn ? 'background' : 'onPrimary'}
          style={isHangUp && styles.endIcon}
        />
      </View>
      <AppText variant="secondary" maxFontSizeMultiplier={1.3} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

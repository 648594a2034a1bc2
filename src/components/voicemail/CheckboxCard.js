import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useVoicemailStyles } from '../../styles/voicemailStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A statement that the user confirms. Its text is never truncated. */
export function CheckboxCard({ label, hint, isChecked, onChange }) {
  const styles = useVoicemailStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layoutStyles.card, layoutStyles.cardPadding, styles.checkboxRow]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
      <View style={styles.playerText}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

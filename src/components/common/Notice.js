import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline message. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'accent', icon, title, message, action }) {
  const { colors } = useTheme();
  const styles = useFeedbackStyles();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={tone} />
      <View style={styles.noticeText}>
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="secondary" role={tone === 'danger' ? 'alert' : undefined}>
            {message}
          </AppText>
        )}
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.noticeAction}>
            <AppText variant="strong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && message);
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
          <AppText variant="secondary" role={isAlert ? 'alert' : undefined}>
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

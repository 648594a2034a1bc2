import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useFeedbackStore } from '../../stores/feedbackStore';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const TONE_ICONS = { success: 'checkmark-circle', danger: 'alert-circle' };

/** Shows the toast of `showToast`, `bottomOffset` points above the bottom of its parent or the keyboard. */
export function ToastBar({ bottomOffset }) {
  const styles = useFeedbackStyles();
  const insets = useSafeAreaInsets();
  const toast = useFeedbackStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function handleAction() {
    hideToast();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      role="status"
      style={[styles.toast, tone === 'danger' && styles.dangerToast, { bottom: bottomOffset }]}
    >
      {tone && <Icon name={TONE_ICONS[tone]} color="onPrimary" />}
      <AppText color="onPrimary" style={styles.toastMessage}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.toastAction}>
          <AppText variant="strong" color={tone === 'danger' ? 'onPrimary' : 'sidebarIcon'}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </KeyboardStickyView>
  );
}

import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

function ConfirmationDialog({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  close,
}) {
  const styles = useFeedbackStyles();
  const cancel = () => close(false);
  useBackHandler(true, cancel);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View
      role="alertdialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={cancel}
      style={styles.dialogOverlay}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={styles.backdrop} />
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.dialogContent}
        alwaysBounceVertical={false}
      >
        <IconBox icon={icon ?? 'alert-circle'} tone={isDestructive ? 'danger' : 'warning'} size={56} />
        <AppText role="heading" variant="metric" style={styles.stateTitle}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centeredText}>
          {message}
        </AppText>
        <View style={styles.dialogActions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => close(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={cancel} />
        </View>
      </ScrollView>
    </View>
  );
}

/** Shows the dialog of `requestConfirmation` above `children`. */
export function DialogHost({ children }) {
  const styles = useLayoutStyles();
  const dialog = useFeedbackStore((state) => state.dialog);
  return (
    <>
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {dialog && <ConfirmationDialog {...dialog} />}
    </>
  );
}

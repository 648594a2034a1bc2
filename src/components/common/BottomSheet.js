import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A modal panel at the bottom of the screen. Render it only while it is open.
 * With `isScrollable={false}`, `children` have no padding and scroll by themselves.
 */
export function BottomSheet({ title, isScrollable = true, onClose, children }) {
  const styles = useFeedbackStyles();
  const layoutStyles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.sheetOverlay, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]} onAccessibilityEscape={onClose}>
          <View style={styles.sheetHeader}>
            <AppText role="heading" variant="section" numberOfLines={2} style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={styles.sheetContent}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

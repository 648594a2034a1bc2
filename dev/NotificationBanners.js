import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import appIcon from '../assets/icon.png';
import { RADIUS, SPACING, TEXT_VARIANTS, THEMES } from '../src/styles/theme';

const { colors } = THEMES.dark;
const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    gap: SPACING.sm,
  },
  banner: { flexDirection: 'row', borderRadius: RADIUS.gradientCard, backgroundColor: colors.toast },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  icon: { width: 38, height: 38, borderRadius: 9 },
  texts: { flex: 1 },
  title: { ...TEXT_VARIANTS.strong, color: colors.text },
  body: { ...TEXT_VARIANTS.secondary, color: colors.text },
  dismissButton: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
});

/** Draws the notifications of a fake `pushService` over the app, as the phone's system would. */
export function NotificationBanners({ pushService }) {
  const notifications = useStore(pushService.store, (state) => state.notifications);
  return (
    <View style={styles.overlay}>
      {notifications.map((notification) => (
        <View key={notification.id} style={styles.banner}>
          <Pressable
            role="button"
            aria-label={`Notification: ${notification.title}`}
            onPress={() => pushService.openNotification(notification)}
            style={styles.content}
          >
            <Image source={appIcon} style={styles.icon} />
            <View style={styles.texts}>
              <Text style={styles.title}>{notification.title}</Text>
              <Text style={styles.body}>{notification.body}</Text>
            </View>
          </Pressable>
          <Pressable
            role="button"
            aria-label="Dismiss notification"
            onPress={() => pushService.dismissNotification(notification)}
            style={styles.dismissButton}
          >
            <Text style={styles.title}>×</Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

const KEY_HEIGHT = 60;

export const useLiveStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primary,
  },
  liveBar: { backgroundColor: colors.call },
  timer: { fontVariant: ['tabular-nums'] },

  badgeButton: {
    maxWidth: '80%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
  },
  disclosure: {
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningTint,
  },

  sentDigits: { minHeight: 36, textAlign: 'center', letterSpacing: 2, fontVariant: ['tabular-nums'] },
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.border,
  },

  notesAccessory: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  historyButton: { marginVertical: -SPACING.lg + 2, marginRight: -SPACING.md },

  readyCaption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  blockedReason: { flex: 1, paddingVertical: SPACING.md + 1, textAlign: 'center' },
  channelButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));

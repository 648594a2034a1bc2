import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

export const METER_HEIGHT = 56;

export const useVoicemailStyles = createThemedStyles(({ colors }) => ({
  playerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  playerText: { flex: 1, gap: 2 },
  playButton: {
    width: MIN_TOUCH_SIZE + SPACING.xs,
    height: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  // A triangle looks centered only to the right of its bounding box's center.
  playIcon: { marginLeft: 3 },
  menuButton: { marginRight: -SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2, paddingTop: SPACING.xs },
  time: { fontVariant: ['tabular-nums'] },

  recorderCard: { alignItems: 'center', gap: SPACING.xs },
  meter: {
    height: METER_HEIGHT,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  meterBar: { width: 4, borderRadius: 2, backgroundColor: colors.onPrimary },

  checkboxRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.md },
  section: { gap: SPACING.md },
  dropButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));

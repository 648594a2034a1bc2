import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

export const useHomeStyles = createThemedStyles(({ colors }) => ({
  heroHeading: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs },
  heroFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  heroButton: { marginTop: SPACING.xs },
  heroDivider: { height: 1, marginVertical: SPACING.xs, backgroundColor: colors.onPrimaryTint },
  heroTotals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
  heroTotal: { flexGrow: 1, minWidth: '40%' },
  liveCallLayout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // The text takes the free width, so the button stretches only when it wraps onto a line of its own.
  liveCall: { flexGrow: 1000, flexBasis: 160, gap: 2 },
  listenButton: { flexGrow: 1 },
  liveDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
  timer: { fontVariant: ['tabular-nums'] },
}));

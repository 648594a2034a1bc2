import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

export const AVATAR_COLUMN_WIDTH = 52;
export const SWIPE_ACTION_WIDTH = 76;

export const useCallListStyles = createThemedStyles(({ colors }) => ({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexWrap: 'nowrap', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  listContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  gestureHint: { padding: SPACING.lg, textAlign: 'center' },
  footerNote: { textAlign: 'center' },

  rowFrame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRowFrame: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRowFrame: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  rowClip: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  row: { flex: 1, flexDirection: 'row' },
  rowButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingLeft: SPACING.md,
    userSelect: 'none',
  },
  rowButtonWithoutHandle: { paddingRight: SPACING.md },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rowTrailing: { alignItems: 'flex-end', gap: 2 },
  ask: { fontWeight: '700' },
  // touchAction keeps a browser from scrolling instead of dragging.
  dragHandle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', touchAction: 'none' },

  swipeActions: { flexDirection: 'row' },
  swipeAction: { width: SWIPE_ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from './theme';

// A native input grows with its text. In a browser, fieldSizing does the same.
const GROWING_INPUT = { padding: 0, fieldSizing: 'content' };

export const useCallDetailStyles = createThemedStyles(({ colors }) => ({
  summaryCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 170, minHeight: MIN_TOUCH_SIZE, gap: 2 },
  wideIdentity: { flexBasis: '100%', marginBottom: SPACING.xs },
  ask: { maxWidth: '100%' },
  askLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  askInput: {
    ...GROWING_INPUT,
    minWidth: MIN_TOUCH_SIZE * 2,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    borderBottomWidth: 1,
    borderBottomColor: colors.onPrimaryTint,
    fontSize: TEXT_VARIANTS.amount.fontSize,
    fontWeight: TEXT_VARIANTS.amount.fontWeight,
    color: colors.onPrimary,
  },

  focusedCard: { borderColor: colors.accent },
  invalidCard: { borderColor: colors.danger },
  notesInput: {
    ...GROWING_INPUT,
    minHeight: MIN_TOUCH_SIZE,
    // The touch target extends into the card's padding.
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg - 2,
    marginTop: -SPACING.sm,
    marginBottom: 2 - SPACING.lg,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  // The badge is taller than the label beside it, and must not shift the layout.
  savedBadge: { marginVertical: -SPACING.xs },

  fieldRow: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  field: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: SPACING.lg - 2,
    paddingRight: SPACING.sm + 2,
    paddingVertical: SPACING.sm + 2,
  },
  fieldInput: { minHeight: 22, padding: 0, fontSize: 16 },
  rowButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wrongNumber: { textDecorationLine: 'line-through', color: colors.textSecondary },

  historyEntry: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg - 2 },
  historyText: { flex: 1, gap: 2 },
}));

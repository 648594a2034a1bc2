import { createThemedStyles } from './createThemedStyles';
import { RADIUS, SPACING, TEXT_VARIANTS } from './theme';

export const useResultStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  centeredText: { textAlign: 'center' },

  outcomeGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  outcome: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largeTextOutcome: { flexBasis: '45%' },
  mainOutcome: { flexBasis: '100%', minHeight: 52, flexDirection: 'row', gap: SPACING.sm },
  selectedOutcome: { borderWidth: 2, paddingVertical: SPACING.sm - 1, paddingHorizontal: 1 },

  amountRow: { flexDirection: 'row', alignItems: 'center' },
  amountInput: {
    flex: 1,
    minWidth: 0,
    minHeight: TEXT_VARIANTS.display.lineHeight,
    padding: 0,
    fontSize: TEXT_VARIANTS.display.fontSize,
    fontWeight: '700',
  },
  compactCard: { paddingVertical: SPACING.xs + 2 },

  focusedCard: { borderColor: colors.accent },
  invalidCard: { borderColor: colors.danger },
  expandedCard: { flexGrow: 1 },
  notesInput: { ...TEXT_VARIANTS.body, flexGrow: 1, minHeight: 64, padding: 0, textAlignVertical: 'top' },
  largeNotesInput: TEXT_VARIANTS.large,
}));

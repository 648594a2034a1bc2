import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

export const useSessionStyles = createThemedStyles(({ colors }) => ({
  cardFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  cardHeading: { marginBottom: SPACING.xs },

  summaryCard: { alignItems: 'center', gap: SPACING.xs },
  summaryIcon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: 24,
    backgroundColor: colors.onPrimaryTint,
  },
  summaryFigures: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.onPrimaryTint,
  },
  summaryFigure: { flexGrow: 1, minWidth: '25%', alignItems: 'center' },
  centeredText: { textAlign: 'center' },

  pickerControls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  pickerList: { flexGrow: 1 },
}));

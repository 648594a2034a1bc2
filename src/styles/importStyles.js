import { createThemedStyles } from './createThemedStyles';
import { RADIUS, SPACING } from './theme';

export const useImportStyles = createThemedStyles(({ colors }) => ({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  progressBar: { width: '100%', maxWidth: 240, marginVertical: SPACING.xs },

  previewScroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  previewCards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  previewCard: { width: 248, gap: SPACING.xs },
  outdated: { opacity: 0.5 },

  fieldChoice: {
    maxWidth: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.input,
    backgroundColor: colors.accentTint,
  },
  emptyFieldChoice: { backgroundColor: colors.neutralTint },

  detailRow: { gap: 2, paddingHorizontal: SPACING.lg - 2, paddingVertical: SPACING.md },
  issueHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
}));

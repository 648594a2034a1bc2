import { createThemedStyles } from './createThemedStyles';
import { RADIUS, SPACING } from './theme';

export const useSettingsStyles = createThemedStyles(({ colors }) => ({
  personCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  personInitials: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
  fact: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg - 2 },
  version: { marginTop: SPACING.xs, textAlign: 'center' },
}));

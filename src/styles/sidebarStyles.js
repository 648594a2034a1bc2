import { createThemedStyles } from './createThemedStyles';
import { RADIUS, SPACING } from './theme';

export const useSidebarStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, gap: 2 },
  campaign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingBottom: SPACING.lg,
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.sidebarBorder,
  },
  campaignBadge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.brandBadge,
  },
  fill: { flex: 1 },
  groupTitle: { marginTop: SPACING.lg, marginBottom: SPACING.xs, paddingHorizontal: SPACING.md },
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
  },
  selectedItem: { backgroundColor: colors.sidebarSelected },
  count: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sidebarSelected,
  },
  account: { marginTop: 'auto', paddingTop: SPACING.lg },
  accountDetails: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));

import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

export const useLayoutStyles = createThemedStyles(({ colors, gradientShadow }) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },

  page: { flex: 1, backgroundColor: colors.background },
  launchView: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  pageContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs + 2 },
  headerTitles: { flex: 1, paddingHorizontal: SPACING.xs },
  headerTitlesWithoutButton: { paddingLeft: SPACING.sm + 2 },
  headerTitle: { fontSize: 18, lineHeight: 24 },

  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardPadding: { padding: SPACING.lg - 2, gap: SPACING.sm },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  clipped: { overflow: 'hidden' },
  gradientCardShadow: { borderRadius: RADIUS.gradientCard, boxShadow: gradientShadow },
  gradientCard: { borderRadius: RADIUS.gradientCard, padding: SPACING.xl, gap: SPACING.sm },
  metricRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The narrower right padding keeps three cards on a line at 320 points.
  metricCard: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: '30%',
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    gap: 2,
  },
  metricValue: { marginTop: SPACING.sm },
  sectionHeading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.sm,
  },
  sectionAction: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
  },

  divider: { height: 1, backgroundColor: colors.border },
  listRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
  },
  centeredBox: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 1,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  badgeText: { fontWeight: '700' },
  progressTrack: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  progressFill: { height: '100%', borderRadius: RADIUS.pill },
}));

import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

const DOT_SIZE = 5;

export const useScheduleStyles = createThemedStyles(({ colors }) => ({
  // The narrow side padding gives each day 44 points on a 320-point screen.
  weekStrip: {
    paddingHorizontal: SPACING.xs + 2,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  weekHeader: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm + 2 },
  todayButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  dayTile: {
    width: 42,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  todayTile: { backgroundColor: colors.accentTint },
  selectedTile: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3, marginTop: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE },

  agenda: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  agendaSection: { gap: SPACING.sm },
  agendaHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  freeDay: {
    minHeight: 56,
    justifyContent: 'center',
    padding: SPACING.lg - 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },

  item: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg - 2, paddingLeft: SPACING.md },
  itemMarker: { width: 4, borderRadius: RADIUS.pill },
  itemDetails: { flex: 1, gap: SPACING.xs },
  itemHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  clearOfMenu: { paddingRight: SPACING.xl + SPACING.sm },
  itemMenu: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  itemProgress: { marginVertical: SPACING.xs },
  cancelledTitle: { textDecorationLine: 'line-through' },

  listLength: { gap: SPACING.sm, padding: SPACING.lg - 2 },
}));

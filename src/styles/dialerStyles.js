import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

const CONTROL_SIZE = 60;

export const useDialerStyles = createThemedStyles(({ colors }) => ({
  centeredText: { textAlign: 'center' },
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
  name: { fontSize: 28, lineHeight: 34, textAlign: 'center' },
  status: { fontSize: 22, lineHeight: 28, fontWeight: '600', fontVariant: ['tabular-nums'] },
  localTime: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },

  askCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  historyLines: { flexGrow: 1, flexBasis: 104, gap: 2 },
  historyLine: { textAlign: 'right' },

  footer: { gap: SPACING.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  sideAction: { paddingHorizontal: SPACING.md + 2 },
  mainAction: { flexGrow: 1, paddingHorizontal: SPACING.md },

  followRow: { marginTop: -SPACING.sm },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly' },
  control: { flex: 1, maxWidth: 88, alignItems: 'center', gap: SPACING.xs + 2 },
  controlCircle: {
    // Five controls must fit a screen that is 320 points wide.
    width: '90%',
    maxWidth: CONTROL_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.border,
  },
  activeControlCircle: { backgroundColor: colors.text },
  endControlCircle: { backgroundColor: colors.destructive },
  endIcon: { transform: [{ rotate: '135deg' }] },
}));

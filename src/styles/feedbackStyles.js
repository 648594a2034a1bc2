import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

const OVERLAY = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const useFeedbackStyles = createThemedStyles(({ colors }) => ({
  centeredText: { textAlign: 'center' },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 32,
  },
  stateTitle: { marginTop: SPACING.sm, textAlign: 'center' },
  stateMessage: { maxWidth: 300, textAlign: 'center' },
  stateActions: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.md },

  notice: { flexDirection: 'row', gap: SPACING.sm + 2, padding: SPACING.md, borderRadius: RADIUS.input },
  noticeText: { flex: 1, gap: 2 },
  noticeAction: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },

  banner: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    marginBottom: SPACING.sm,
  },

  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  dangerToast: { backgroundColor: colors.destructive },
  toastMessage: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  toastAction: { minHeight: 48, justifyContent: 'center', paddingHorizontal: SPACING.lg },

  backdrop: { ...OVERLAY, backgroundColor: colors.backdrop },
  dialogOverlay: { ...OVERLAY, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexGrow: 0,
    borderRadius: RADIUS.gradientCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dialogContent: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  dialogActions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.md },

  sheetOverlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '94%',
    borderTopLeftRadius: RADIUS.gradientCard,
    borderTopRightRadius: RADIUS.gradientCard,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  sheetHeader: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  sheetContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

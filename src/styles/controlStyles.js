import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from './theme';

export const useControlStyles = createThemedStyles(({ colors }) => ({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },

  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  buttonLabel: { flexShrink: 1, fontSize: 16, fontWeight: '700', textAlign: 'center' },
  compactButtonLabel: { fontSize: 14 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },

  chipTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  chipGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },

  field: { gap: SPACING.xs + 2 },
  inputBox: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg - 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedInputBox: { borderColor: colors.accent },
  invalidInputBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingLeft: 0,
    paddingRight: SPACING.lg - 2,
    fontSize: 16,
    color: colors.text,
  },
  // The surrounding box shows the focus instead.
  inputWithoutOutline: { outlineStyle: 'solid', outlineWidth: 0 },
  multilineInput: { minHeight: 96, lineHeight: TEXT_VARIANTS.body.lineHeight + 1, textAlignVertical: 'top' },

  pickerButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralTint,
  },
  dateTimeRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dateTimeLabel: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  switchRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
}));

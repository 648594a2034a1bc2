import { createThemedStyles } from './createThemedStyles';
import { RADIUS, SPACING } from './theme';

const STEP_NUMBER_SIZE = 32;

export const useExtensionStyles = createThemedStyles(({ colors }) => ({
  browsersLink: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
  codeCard: { gap: SPACING.md },
  code: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
  countdown: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimaryTint,
  },
  countdownText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));

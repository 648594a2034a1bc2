import { createThemedStyles } from './createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';

const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const useAccountStyles = createThemedStyles(({ colors }) => ({
  signInContent: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl + SPACING.xs,
    paddingVertical: SPACING.xl + SPACING.sm,
  },
  heroMark: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginBottom: SPACING.md },
  heroRings: { position: 'absolute', pointerEvents: 'none' },
  heroName: { letterSpacing: -0.8 },
  heroTagline: { maxWidth: 280 },
  signInPanel: {
    gap: SPACING.md,
    padding: SPACING.xl + SPACING.xs,
    borderTopLeftRadius: RADIUS.gradientCard + SPACING.sm,
    borderTopRightRadius: RADIUS.gradientCard + SPACING.sm,
    backgroundColor: colors.background,
  },
  forgotPasswordButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, marginRight: -SPACING.md },

  intro: { gap: SPACING.sm, marginBottom: SPACING.sm },
  introTitle: { marginTop: SPACING.sm },

  codeCells: { flexDirection: 'row', gap: SPACING.sm },
  codeCell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCodeCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCodeCell: { borderColor: colors.danger },
  // iOS sends no touches, and so offers no Paste, to a view with an opacity of 0.01 or less.
  codeInput: { ...FILL, opacity: 0.02, fontSize: 1 },
  cooldown: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));

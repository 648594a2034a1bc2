import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

const STEP_NUMBER_SIZE = 24;

export const useIntegrationStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  job: { padding: SPACING.md, gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  jobActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  jobAction: { flexGrow: 1, flexBasis: 110 },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: {
    width: STEP_NUMBER_SIZE,
    height: STEP_NUMBER_SIZE,
    borderRadius: STEP_NUMBER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));

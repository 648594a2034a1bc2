import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

export const useContactStyles = createThemedStyles(() => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  listCaption: { textAlign: 'center' },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  rowField: { flexGrow: 1, flexBasis: 130 },
}));

import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

export const useTeamStyles = createThemedStyles(({ colors }) => ({
  personDetails: { flex: 1, gap: 2 },
  personTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  answerButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  answerButton: { flexGrow: 1, flexBasis: 110 },
  invitationCard: { borderColor: colors.accent },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  codeInput: { fontSize: 20, fontWeight: '600', letterSpacing: 1.5 },
}));

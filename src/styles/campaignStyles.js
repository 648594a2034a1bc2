import { createThemedStyles } from './createThemedStyles';
import { SPACING } from './theme';

export const useCampaignStyles = createThemedStyles(() => ({
  selectBox: { paddingRight: SPACING.md, paddingVertical: SPACING.sm },
  // A constant height keeps the search field still while the results change.
  zoneSheet: { height: 560, flexShrink: 1, gap: SPACING.sm },
  zoneSearch: { paddingHorizontal: SPACING.lg },
  phoneNumber: { fontVariant: ['tabular-nums'] },
}));

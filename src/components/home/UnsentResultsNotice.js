import { useCampaign } from '../../contexts/CampaignContext';
import { useUnsentWrites } from '../../hooks/useWrites';
import { summarizeUnsentResults } from '../../utils/calls';
import { formatMoney } from '../../utils/money';
import { pluralize } from '../../utils/numbers';
import { Notice } from '../common/Notice';

/** Names the results on this phone that the server's totals do not include. */
export function UnsentResultsNotice() {
  const campaign = useCampaign();
  const writes = useUnsentWrites().filter((write) => write.campaignId === campaign.id);
  const { resultCount, pledgedCents } = summarizeUnsentResults(writes);
  if (resultCount === 0) return null;

  const pledgeText = pledgedCents > 0 ? ` with ${formatMoney(pledgedCents)} pledged` : '';
  return (
    <Notice
      tone="neutral"
      icon="cloud-upload"
      message={`Not counted yet: ${pluralize(resultCount, 'result')}${pledgeText}, saved on this phone.`}
    />
  );
}

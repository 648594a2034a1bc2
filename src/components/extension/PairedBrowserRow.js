import { useCampaign } from '../../contexts/CampaignContext';
import { formatShortDate } from '../../utils/dates';
import { IconBox } from '../common/IconBox';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

export function PairedBrowserRow({ browser, onRevoke }) {
  const { timeZone } = useCampaign();
  const { name, userName, pairedAt, lastAddedAt } = browser;
  const activityText = lastAddedAt
    ? `Last added a call ${formatShortDate(lastAddedAt, timeZone)}`
    : `Paired ${formatShortDate(pairedAt, timeZone)}`;
  return (
    <ListRow
      title={name}
      subtitle={`${userName}\n${activityText}`}
      leading={<IconBox icon="desktop" />}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}, paired by ${userName}`}
          color="danger"
          size={20}
          onPress={() => onRevoke(browser)}
        />
      }
    />
  );
}

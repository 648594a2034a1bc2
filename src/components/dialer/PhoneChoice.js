import { useCampaign } from '../../contexts/CampaignContext';
import { formatPhone } from '../../utils/phones';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function PhoneChoice({ phones, selectedE164, onSelect }) {
  const { country } = useCampaign();
  return (
    <ListGroup role="radiogroup" aria-label="Number to call">
      {phones.map((phone) => (
        <ListRow
          key={phone.e164}
          title={formatPhone(phone, country)}
          subtitle={phone.isWrongNumber ? `${phone.label} · marked as a wrong number` : phone.label}
          isSelected={phone.e164 === selectedE164}
          onPress={() => onSelect(phone.e164)}
        />
      ))}
    </ListGroup>
  );
}

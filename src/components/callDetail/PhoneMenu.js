import { useCampaign } from '../../contexts/CampaignContext';
import { requestConfirmation } from '../../stores/feedbackStore';
import { getFullName } from '../../utils/names';
import { formatPhone } from '../../utils/phones';
import { ActionSheet } from '../common/ActionSheet';

const LABEL_ICONS = {
  Mobile: 'phone-portrait-outline',
  Home: 'home-outline',
  Work: 'briefcase-outline',
  Other: 'call-outline',
};

/** Labels, unflags or removes `phone`. `onChange` receives the changed fields. */
export function PhoneMenu({ contact, phone, onChange, onRemove, onClose }) {
  const numberText = formatPhone(phone, useCampaign().country);
  const isOnlyPhone = contact.phones.length === 1;

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: `Remove ${numberText}?`,
      message: `This number will no longer be listed for ${getFullName(contact)}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  const actions = [
    phone.isWrongNumber && {
      label: 'This number is correct',
      hint: 'Lets it be dialed again',
      icon: 'checkmark-circle-outline',
      onPress: () => onChange({ isWrongNumber: false }),
    },
    ...Object.entries(LABEL_ICONS)
      .filter(([label]) => label !== phone.label)
      .map(([label, icon]) => ({ label: `Label as ${label}`, icon, onPress: () => onChange({ label }) })),
    {
      label: 'Remove number',
      hint: isOnlyPhone && 'Add another number first',
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: isOnlyPhone,
      onPress: confirmRemoval,
    },
  ];
  return <ActionSheet title={`${phone.label} · ${numberText}`} actions={actions} onClose={onClose} />;
}

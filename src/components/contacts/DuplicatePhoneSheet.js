import { getFullName } from '../../utils/names';
import { ActionSheet } from '../common/ActionSheet';

/** `duplicate` is from `useAddCallForm`. */
export function DuplicatePhoneSheet({ duplicate }) {
  const name = getFullName(duplicate.contact);
  const actions = [
    {
      label: `Use ${name}`,
      hint: 'Keeps their history and pledges together',
      icon: 'person-outline',
      onPress: duplicate.selectContact,
    },
    {
      label: 'Add a separate person',
      hint: 'For a spouse or a shared office line',
      icon: 'person-add-outline',
      onPress: duplicate.addSeparateContact,
    },
  ];
  return (
    <ActionSheet title="A contact already has this number" actions={actions} onClose={duplicate.dismiss} />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useContactCalls } from '../../hooks/useCalls';
import { isOpenCall } from '../../utils/sessions';
import { getFullName } from '../../utils/names';
import { ActionSheet } from '../common/ActionSheet';

export function ContactActionSheet({ contact, onClose }) {
  const navigation = useNavigation();
  const { data: calls = [] } = useContactCalls(contact.id);
  const call = calls.find(isOpenCall) ?? calls.at(-1);
  const actions = [
    {
      label: 'Log a call that came in',
      hint: 'Record the result or a pledge',
      icon: 'create-outline',
      onPress: () => navigation.navigate('Result', { contact }),
    },
    {
      label: 'Add to a call list',
      hint: contact.doNotCall ? 'They are on the do-not-call list' : 'Set an ask and pick a session',
      icon: 'add-circle-outline',
      isDisabled: contact.doNotCall,
      onPress: () => navigation.navigate('AddCall', { contact }),
    },
  ];
  // The sheet grows upward, so a row that arrives late goes first and moves no other row.
  const openCallAction = call && {
    label: 'Open their call',
    hint: 'Numbers, notes and history',
    icon: 'person-outline',
    onPress: () => navigation.navigate('CallDetail', { callId: call.id, contactId: contact.id }),
  };
  return (
    <ActionSheet title={getFullName(contact)} actions={[openCallAction, ...actions]} onClose={onClose} />
  );
}

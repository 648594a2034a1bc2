import { useNavigation } from '@react-navigation/native';
import { useCallActions } from '../../hooks/useCallActions';
import { requestConfirmation } from '../../stores/feedbackStore';
import { getFullName } from '../../utils/names';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** "Do not call" and "Delete this call". */
export function RemovalActions({ call }) {
  const navigation = useNavigation();
  const { deleteCall, markDoNotCall } = useCallActions();
  const canOptOut = !call.contact.doNotCall;
  const canDelete = call.status !== 'in_progress';

  async function confirmDoNotCall() {
    const isConfirmed = await requestConfirmation({
      icon: 'ban',
      title: `Stop calling ${getFullName(call.contact)}?`,
      message: 'No one in the campaign will be able to call any of their numbers.',
      confirmLabel: 'Stop calling',
      isDestructive: true,
    });
    if (isConfirmed) markDoNotCall(call);
  }

  function handleDelete() {
    navigation.goBack();
    deleteCall(call);
  }

  if (!canOptOut && !canDelete) return null;
  return (
    <ListGroup>
      {canOptOut && (
        <ListRow
          title="Do not call"
          titleColor="danger"
          leading={<Icon name="ban" color="danger" />}
          onPress={confirmDoNotCall}
        />
      )}
      {canDelete && (
        <ListRow
          title="Delete this call"
          titleColor="danger"
          leading={<Icon name="trash-outline" color="danger" />}
          onPress={handleDelete}
        />
      )}
    </ListGroup>
  );
}

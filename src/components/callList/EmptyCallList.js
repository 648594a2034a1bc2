import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { EmptyState } from '../common/EmptyState';

/** Fills the page of a session that has no calls. */
export function EmptyCallList({ sessionId, isCancelled }) {
  const navigation = useNavigation();
  const isPrincipal = useCampaign().role === 'principal';
  const linkTo = (routeName) => () => navigation.navigate(routeName, { sessionId });

  if (isCancelled) {
    return (
      <EmptyState
        icon="calendar-clear"
        tone="neutral"
        title="This session was cancelled"
        message="There are no calls left in it."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <EmptyState
      icon="list"
      title="No calls yet"
      message="Add the people to call in this session."
      action={{ label: 'Add the first call', icon: 'add', onPress: linkTo('AddCall') }}
      secondaryAction={
        isPrincipal
          ? { label: 'Add from callbacks and extras', onPress: linkTo('AttachCalls') }
          : { label: 'Import a CSV', icon: 'cloud-upload', onPress: linkTo('Import') }
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSessionById } from '../../hooks/useSessions';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';

/** The header buttons of a session's call list. */
export function SessionMenu({ sessionId, title, hasCalls, onSelectCalls }) {
  const navigation = useNavigation();
  const isPrincipal = useCampaign().role === 'principal';
  const [isOpen, setIsOpen] = useState(false);
  const { data: session } = useSessionById(sessionId);
  const sessionActions = useSessionActions(session);
  const canAddCalls = session?.status !== 'cancelled';
  const linkTo = (routeName) => () => navigation.navigate(routeName, { sessionId });

  const actions = [
    hasCalls && {
      label: 'Select calls',
      hint: 'Move several to another session',
      icon: 'checkmark-circle-outline',
      onPress: onSelectCalls,
    },
    canAddCalls && {
      label: isPrincipal ? 'Add from callbacks and extras' : 'Add from unassigned calls',
      icon: 'file-tray-outline',
      onPress: linkTo('AttachCalls'),
    },
    canAddCalls &&
      !isPrincipal && { label: 'Import a CSV', icon: 'cloud-upload-outline', onPress: linkTo('Import') },
    { label: 'Session summary', icon: 'stats-chart-outline', onPress: linkTo('SessionSummary') },
    ...sessionActions,
  ];

  return (
    <>
      {canAddCalls && <IconButton icon="add" label="Add a call" size={26} onPress={linkTo('AddCall')} />}
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallController } from '../contexts/CallControllerContext';
import { useListenController } from '../contexts/ListenControllerContext';
import { showToast } from '../stores/feedbackStore';
import { isLive } from '../utils/activeCall';

/** Returns a function that joins a `LiveCall` and opens the Listen page. */
export function useStartListening() {
  const navigation = useNavigation();
  const { store: callStore } = useCallController();
  const { startListening } = useListenController();

  return function listenToCall(liveCall) {
    if (isLive(callStore.getState().activeCall))
      return showToast({ message: 'End your own call before you listen in.' });
    startListening(liveCall);
    navigation.navigate('Listen');
  };
}

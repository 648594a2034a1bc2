import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../stores/feedbackStore';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `hasUnsavedInput`, asks before the user goes back. Other navigation, such as after a save, proceeds. */
export function useDiscardGuard(hasUnsavedInput, { title, message }) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const options = {
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (!BACK_ACTION_TYPES.includes(action.type) || (await requestConfirmation(options)))
      navigation.dispatch(action);
  });
}

import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../stores/feedbackStore';
import { useBackInterceptor } from './useBackInterceptor';

/** While `hasUnsavedInput`, asks before the user goes back. Other navigation, such as after a save, proceeds. */
export function useDiscardGuard(hasUnsavedInput, { title, message }) {
  const navigation = useNavigation();
  useBackInterceptor(hasUnsavedInput, async (action) => {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  });
}

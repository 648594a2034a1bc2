import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, going back (button, gesture or Android back) calls `onBack(action)` instead of leaving the page. */
export function useBackInterceptor(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type) ? onBack(action) : navigation.dispatch(action),
  );
}

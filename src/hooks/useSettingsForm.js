import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../stores/feedbackStore';
import { useDiscardGuard } from './useDiscardGuard';
import { useRequestForm } from './useRequestForm';

/** A `useRequestForm` that guards unsaved input, and after saving goes back and shows `successMessage`. */
export function useSettingsForm({ successMessage, ...requestOptions }) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const request = useRequestForm({ ...requestOptions, onSuccess: () => setIsSaved(true) });
  useDiscardGuard(request.form.formState.isDirty && !isSaved, {
    title: 'Discard your changes?',
    message: "They haven't been saved yet.",
  });

  // In an effect, because the guard is lifted only by the render that follows the save.
  useEffect(() => {
    if (!isSaved) return;
    navigation.goBack();
    showToast({ tone: 'success', message: successMessage });
  }, [isSaved, navigation, successMessage]);

  return request;
}

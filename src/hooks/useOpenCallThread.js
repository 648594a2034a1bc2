import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { openCallThread } from '../api/services/textsApi';
import { showErrorToast } from '../stores/feedbackStore';

/** Returns `{ openThread, isOpening }`. `openThread(phone)` shows the thread with the contact of `call`. */
export function useOpenCallThread(call) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ e164 }) => openCallThread(call.id, e164),
    onError: showErrorToast,
  });

  function showThread(thread) {
    queryClient.setQueryData(queryKeys.thread(call.campaignId, thread.id), thread);
    navigation.navigate('Thread', { threadId: thread.id });
  }

  return { openThread: (phone) => mutate(phone, { onSuccess: showThread }), isOpening: isPending };
}

import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { fetchNotificationSettings, updateNotificationSettings } from '../api/services/notificationsApi';
import { showToast } from '../stores/feedbackStore';
import { describeError } from '../utils/errorMessages';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

/** Returns `{ data, error, changeSettings }`. `data` includes the changes that are still being saved. */
export function useNotificationSettings() {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.notificationSettings();
  const { data, error } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: fetchNotificationSettings,
  });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Mutations with one scope run in order.
    scope: { id: 'notificationSettings' },
    mutationFn: (changes) => updateNotificationSettings(changes),
    onSuccess: (settings) => queryClient.setQueryData(queryKey, settings),
    onError: (requestError) =>
      showToast({ tone: 'danger', message: `Not saved. ${describeError(requestError)}` }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return { data: data && Object.assign({}, data, ...pendingChanges), error, changeSettings: mutate };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import * as linesApi from '../api/services/linesApi';
import { requestConfirmation, showErrorToast } from '../stores/feedbackStore';
import { usePreferredChannel } from './useCallChannel';

/** Returns the query of the user's number for "Ring my phone". */
export function useUserPhone() {
  return useQuery({ queryKey: queryKeys.userPhone(), queryFn: linesApi.fetchUserPhone });
}

/** Returns the actions on that number. Verifying it selects the `phone` channel, and removing it deselects it. */
export function useUserPhoneActions() {
  const queryClient = useQueryClient();
  const [preferredChannel, setPreferredChannel] = usePreferredChannel();

  async function confirmCode(code) {
    queryClient.setQueryData(queryKeys.userPhone(), await linesApi.verifyUserPhone(code));
    setPreferredChannel('phone');
  }

  async function confirmRemoval(phoneText) {
    const isConfirmed = await requestConfirmation({
      icon: 'call',
      title: `Remove ${phoneText}?`,
      message: "A call on this phone's line ends, and you'd verify it again to use Ring my phone.",
      confirmLabel: 'Remove number',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await linesApi.deleteUserPhone();
      queryClient.setQueryData(queryKeys.userPhone(), { e164: null });
      if (preferredChannel === 'phone') setPreferredChannel('app');
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { requestCodeCall: linesApi.placePhoneCodeCall, confirmCode, confirmRemoval };
}

/** Returns `{ isOpen, closeLine }` for the call from the server to the user's phone. */
export function useLine() {
  const queryClient = useQueryClient();
  const { data: line } = useQuery({ queryKey: queryKeys.line(), queryFn: linesApi.fetchLine });
  const { mutate: closeLine } = useMutation({
    mutationFn: linesApi.closeLine,
    onSuccess: () => refreshQueries(queryClient, { queryKey: queryKeys.line() }),
    onError: showErrorToast,
  });
  return { isOpen: line?.isOpen ?? false, closeLine };
}

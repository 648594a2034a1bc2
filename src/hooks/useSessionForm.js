import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { refreshCampaign, storeSession } from '../api/queryCache';
import { createSession, duplicateSession, updateSession } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { showToast } from '../stores/feedbackStore';
import { useReminderStore } from '../stores/reminderStore';
import { formatDayAndTime } from '../utils/dates';
import { toSessionInput, toSessionPatch } from '../utils/sessionForm';
import { useMembers } from './useCampaigns';
import { useCurrentUser } from './useCurrentUser';
import { useDiscardGuard } from './useDiscardGuard';
import { useEnableNotifications } from './usePushRegistration';
import { useRequestForm } from './useRequestForm';

const DISCARD_SESSION_TEXTS = { title: 'Discard this session?', message: "It hasn't been created yet." };
const DISCARD_CHANGES_TEXTS = { title: 'Discard your changes?', message: 'The session stays as it was.' };

/** Returns the members to whom the user can give a session, with principals before the owner. */
function usePrincipalChoices() {
  const { role } = useCampaign();
  const user = useCurrentUser();
  const { data: members = [] } = useMembers();
  if (role === 'principal') return [{ userId: user.id, displayName: user.displayName }];
  return ['principal', 'owner'].flatMap((memberRole) =>
    members.filter((member) => member.role === memberRole),
  );
}

/**
 * Returns `{ form, defaultValues, principals, submit, isSaving }`. `mode` is `new`, or `edit`, `reschedule` or
 * `duplicate` of `session`. `getDefaultValues` is called once. A created session opens its call list; an edit goes back.
 */
export function useSessionForm({ mode, session, getDefaultValues }) {
  const { id: campaignId, timeZone } = useCampaign();
  const user = useCurrentUser();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const principals = usePrincipalChoices();
  const enableNotifications = useEnableNotifications();
  // Constant across retries, so that a lost response creates no second session.
  const [newSessionId] = useState(randomUUID);
  const [defaultValues] = useState(getDefaultValues);
  const [isEditSaved, setIsEditSaved] = useState(false);
  const isCreating = mode === 'new' || mode === 'duplicate';

  function sendValues(values) {
    if (!isCreating) return updateSession(session.id, toSessionPatch(values, defaultValues, timeZone));
    const principalId = values.principalId ?? principals[0]?.userId;
    const input = { ...toSessionInput({ ...values, principalId }, timeZone), id: newSessionId };
    return mode === 'duplicate' ? duplicateSession(session.id, input) : createSession(campaignId, input);
  }

  /** Saving one's own reminder is the moment at which the system's permission prompt makes sense. */
  function offerNotifications({ status, principalId, reminderOffsetsMin }) {
    const hasOwnReminder = status === 'scheduled' && principalId === user.id && reminderOffsetsMin.length > 0;
    if (hasOwnReminder && useReminderStore.getState().permission === 'undetermined') enableNotifications();
  }

  function handleSaved(savedSession) {
    storeSession(queryClient, savedSession);
    refreshCampaign(queryClient, campaignId);
    offerNotifications(savedSession);
    if (isCreating) return navigation.replace('CallList', { sessionId: savedSession.id });
    setIsEditSaved(true);
    showToast({
      message: `Saved ${savedSession.title} (${formatDayAndTime(savedSession.startAt, timeZone)})`,
    });
  }

  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues,
    sendValues,
    onSuccess: handleSaved,
  });
  useDiscardGuard(
    form.formState.isDirty && !isEditSaved,
    isCreating ? DISCARD_SESSION_TEXTS : DISCARD_CHANGES_TEXTS,
  );
  // Going back in an effect lets the discard guard see `isEditSaved` first.
  useEffect(() => {
    if (isEditSaved) navigation.goBack();
  }, [isEditSaved, navigation]);

  return { form, defaultValues, principals, submit, isSaving: isSubmitting };
}

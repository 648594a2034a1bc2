import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { addHours, startOfHour } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { refreshCampaign, storeSession } from '../api/queryCache';
import { createSession } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useMembers } from './useCampaigns';
import { useRequestForm } from './useRequestForm';

const DEFAULT_DURATION_MIN = 60;

/** Returns the members to whom the user can give a session, with principals before the owner. */
function usePrincipalChoices() {
  const { role } = useCampaign();
  const { data: members = [] } = useMembers();
  if (role === 'principal') return [];
  return ['principal', 'owner'].flatMap((memberRole) =>
    members.filter((member) => member.role === memberRole),
  );
}

/** Returns `{ form, principals, submit, isSaving }`. A saved session opens its call list. */
export function useNewSessionForm(callIds) {
  const campaign = useCampaign();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const principals = usePrincipalChoices();
  // Constant across retries, so that a lost response creates no second session.
  const [sessionId] = useState(randomUUID);
  const { form, submit, isSubmitting } = useRequestForm({
    defaultValues: {
      title: '',
      principalId: null,
      startMode: 'later',
      startAt: startOfHour(addHours(new Date(), 1)),
      durationMin: DEFAULT_DURATION_MIN,
      callIds,
    },
    sendValues: (values) =>
      createSession(campaign.id, {
        id: sessionId,
        title: values.title.trim(),
        principalId: values.principalId ?? principals[0]?.userId,
        startAt: values.startMode === 'later' ? new Date(values.startAt).toISOString() : undefined,
        durationMin: values.durationMin,
        callIds: values.callIds,
      }),
    onSuccess(session) {
      storeSession(queryClient, session);
      refreshCampaign(queryClient, campaign.id);
      navigation.replace('CallList', { sessionId: session.id });
    },
  });
  return { form, principals, submit, isSaving: isSubmitting };
}

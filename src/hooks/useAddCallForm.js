import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { refreshSummaries, storeCall } from '../api/queryCache';
import { NO_SESSION_ID } from '../api/queryKeys';
import { createCall } from '../api/services/callsApi';
import { fetchContact } from '../api/services/contactsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { showToast } from '../stores/feedbackStore';
import { parseContactSearch } from '../utils/contactSearch';
import { showRequestError } from '../utils/forms';
import { parseAmount } from '../utils/money';
import { getFullName } from '../utils/names';
import { parsePhone } from '../utils/phones';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormDraft } from './useFormDraft';
import { useStartCalling } from './useStartCalling';

const DISCARD_PROMPT = { title: 'Discard this call?', message: "It hasn't been added yet." };
const FORM_FIELD_NAMES = {
  'contact.firstName': 'firstName',
  'contact.lastName': 'lastName',
  'contact.phones.0.e164': 'phone',
  'phones.0.e164': 'phone',
  'contact.email': 'email',
  'contact.employer': 'employer',
  askCents: 'ask',
};

function getDefaultValues({ sessionId = null, contact = null, search = '' }) {
  return {
    contactMode: contact ? 'existing' : 'new',
    contact,
    firstName: '',
    lastName: '',
    phone: '',
    email: '',
    employer: '',
    ...parseContactSearch(search),
    ask: '',
    priority: 'normal',
    prepNotes: '',
    sessionId: sessionId === NO_SESSION_ID ? null : sessionId,
  };
}

function getDraftKey(campaignId, { sessionId, contact, search }) {
  return ['add-call', campaignId, sessionId, contact?.id, search].join(':');
}

function buildCallInput(values, country) {
  const callFields = {
    sessionId: values.sessionId,
    askCents: parseAmount(values.ask),
    priority: values.priority,
    prepNotes: values.prepNotes.trim(),
  };
  if (values.contactMode === 'existing') return { ...callFields, contactId: values.contact.id };
  const contact = {
    firstName: values.firstName.trim(),
    lastName: values.lastName.trim(),
    phones: [{ label: 'Phone', ...parsePhone(values.phone, country) }],
    email: values.email.trim() || null,
    employer: values.employer.trim() || null,
  };
  return { ...callFields, contact };
}

/**
 * Returns the state of the form that adds a call. `submit({ shouldStartCalling })` saves it. If the phone
 * number is known, `duplicate` is `{ contact, selectContact, addSeparateContact, dismiss }`.
 */
export function useAddCallForm(routeParams) {
  const campaign = useCampaign();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { startCalling, isStarting } = useStartCalling();
  const lastRequestRef = useRef(null);
  const [conflict, setConflict] = useState(null);
  const form = useForm({ defaultValues: getDefaultValues(routeParams) });
  useFormDraft(form, getDraftKey(campaign.id, routeParams));

  const saveMutation = useMutation({
    mutationFn({ values, isDuplicatePhoneAllowed }) {
      const input = buildCallInput(values, campaign.country);
      const inputText = JSON.stringify(input);
      // A retry repeats the id, so that it creates no second call. The server would ignore changed input under it.
      if (lastRequestRef.current?.inputText !== inputText)
        lastRequestRef.current = { inputText, id: randomUUID() };
      return createCall(campaign.id, { ...input, id: lastRequestRef.current.id, isDuplicatePhoneAllowed });
    },
    onSuccess(call, { shouldStartCalling }) {
      storeCall(queryClient, call);
      refreshSummaries(queryClient, campaign.id);
      if (shouldStartCalling) startCalling([call.id], { onError: () => navigation.goBack() });
      else showToast({ tone: 'success', message: `Added a call to ${getFullName(call.contact)}` });
    },
    onError(error, request) {
      if (error.code !== 'duplicate_phone') return showRequestError(form, error, FORM_FIELD_NAMES);
      Keyboard.dismiss();
      setConflict({ contact: error.details.contact, request });
    },
  });

  // The page closes after a render, so that the discard guard is already off.
  const shouldClose = saveMutation.isSuccess && !saveMutation.variables.shouldStartCalling;
  useDiscardGuard(form.formState.isDirty && !saveMutation.isSuccess, DISCARD_PROMPT);
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  // The conflict names only the contact. The form also shows whether they can be called.
  const contactMutation = useMutation({
    mutationFn: (contactId) => fetchContact(contactId),
    onSuccess(contact) {
      form.setValue('contact', contact, { shouldDirty: true });
      form.setValue('contactMode', 'existing');
    },
    onError: (error) => showRequestError(form, error),
  });

  return {
    form,
    submit: (options) => form.handleSubmit((values) => saveMutation.mutate({ values, ...options }))(),
    isSaving: saveMutation.isPending || contactMutation.isPending || isStarting,
    duplicate: conflict && {
      contact: conflict.contact,
      selectContact: () => contactMutation.mutate(conflict.contact.id),
      addSeparateContact: () => saveMutation.mutate({ ...conflict.request, isDuplicatePhoneAllowed: true }),
      dismiss: () => setConflict(null),
    },
  };
}

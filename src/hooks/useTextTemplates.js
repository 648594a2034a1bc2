import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import * as textsApi from '../api/services/textsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';
import { useRefreshTexts } from './useTexts';

export function useTextTemplates() {
  const { id } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.textTemplates(id),
    queryFn: () => textsApi.fetchTemplates(id),
  });
}

/** Returns `saveTemplate(values)` and `confirmDeletion(name)`, which goes back once the template is deleted. */
export function useTemplateActions(templateId) {
  const { id: campaignId } = useCampaign();
  const navigation = useNavigation();
  const refreshTexts = useRefreshTexts();
  const deletion = useMutation({
    mutationFn: () => textsApi.deleteTemplate(campaignId, templateId),
    onError: showErrorToast,
    onSuccess() {
      refreshTexts();
      navigation.popTo('TextTemplates');
      showToast({ tone: 'success', message: 'Template deleted' });
    },
  });

  async function saveTemplate(values) {
    await textsApi.saveTemplate(campaignId, templateId, values);
    refreshTexts();
  }

  async function confirmDeletion(name) {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: `Delete “${name}”?`,
      message: 'It goes for the whole team. Texts that were already sent stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { saveTemplate, confirmDeletion };
}

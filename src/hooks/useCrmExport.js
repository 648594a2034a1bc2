import { useMutation } from '@tanstack/react-query';
import { confirmCrmExport, fetchCrmExport } from '../api/services/integrationsApi';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { CRM_DISPLAY } from '../utils/crm';
import { pluralize } from '../utils/numbers';
import { useRefreshSync } from './useIntegrations';

/** Shares the export of `system`. Its rows are finished only if the user confirms that they have the file. */
export function useCrmExport(system) {
  const { id: campaignId } = useCampaign();
  const { fileSharer } = useAdapters();
  const { name } = CRM_DISPLAY[system];

  async function exportRows() {
    const { fileName, text, jobIds } = await fetchCrmExport(campaignId, system);
    if (jobIds.length === 0) return showToast({ message: 'These were already exported' });
    await fileSharer.shareCsv({ fileName, text });
    const rowsText = pluralize(jobIds.length, 'update');
    const hasFile = await requestConfirmation({
      icon: 'document-text',
      title: 'Do you have the file?',
      message: `If you saved or sent it, we'll mark ${rowsText} as exported. Load it into ${name} to finish.`,
      confirmLabel: 'I have it',
      cancelLabel: 'Not yet',
    });
    if (!hasFile) return undefined;
    await confirmCrmExport(campaignId, jobIds);
    return showToast({ tone: 'success', message: `${rowsText} exported` });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportRows,
    onError: showErrorToast,
    onSettled: useRefreshSync(),
  });
  return { startExport: mutate, isExporting: isPending };
}

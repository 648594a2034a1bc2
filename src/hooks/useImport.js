import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshCampaign } from '../api/queryCache';
import { createImport } from '../api/services/importsApi';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCampaign } from '../contexts/CampaignContext';

const SESSION_ERROR_CODES = ['not_found', 'session_cancelled'];

/**
 * The state of importing `file`. `preview` is the latest successful dry run, which is repeated whenever `options`
 * change; `options.mapping` is null until the user overrides the suggested one. `batch` is the finished import.
 * If the server refuses `options.sessionId`, it is reset to null and `isSessionUnavailable` is set.
 */
export function useImport(file, initialSessionId) {
  const { id: campaignId } = useCampaign();
  const { haptics } = useAdapters();
  const queryClient = useQueryClient();
  const [uploadFraction, setUploadFraction] = useState(0);
  const [preview, setPreview] = useState(null);
  const [isSessionUnavailable, setIsSessionUnavailable] = useState(false);
  const [options, setOptions] = useState({
    mapping: null,
    sessionId: initialSessionId,
    conflictResolution: 'update',
    rowResolutions: {},
  });

  function changeOptions(changes) {
    importMutation.reset();
    if (changes.sessionId) setIsSessionUnavailable(false);
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  async function uploadFile(isDryRun, signal) {
    const input = { file, isDryRun, ...options };
    setUploadFraction(0);
    try {
      return await createImport(campaignId, input, { onProgress: setUploadFraction, signal });
    } catch (error) {
      if (options.sessionId && SESSION_ERROR_CODES.includes(error.code)) {
        changeOptions({ sessionId: null });
        setIsSessionUnavailable(true);
      }
      throw error;
    }
  }

  const importMutation = useMutation({
    mutationFn: () => uploadFile(false),
    onSuccess() {
      haptics.playSuccess();
      refreshCampaign(queryClient, campaignId);
    },
  });
  const previewQuery = useQuery({
    // Outside the campaign's key, whose invalidations would upload the file again.
    queryKey: ['importPreview', file.id, options],
    queryFn: ({ signal }) => uploadFile(true, signal),
    enabled: importMutation.isIdle,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (previewQuery.data && previewQuery.data !== preview) setPreview(previewQuery.data);

  return {
    options,
    changeOptions,
    isSessionUnavailable,
    uploadFraction,
    preview,
    isPreviewLoading: previewQuery.isFetching,
    previewError: previewQuery.isFetching ? null : previewQuery.error,
    retryPreview: () => previewQuery.refetch(),
    startImport: () => importMutation.mutate(),
    isImporting: importMutation.isPending,
    importError: importMutation.error,
    batch: importMutation.data,
  };
}

import { useMutation } from '@tanstack/react-query';
import { addSeconds } from 'date-fns';
import { useEffect } from 'react';
import { createPairingCode } from '../api/services/extensionApi';
import { useCampaign } from '../contexts/CampaignContext';
import { usePairedBrowsers } from './usePairedBrowsers';

/**
 * Requests a code on mount and at each `requestCode()`. `pairingCode` is `{ code, expiresAt }`, on the phone's
 * clock. `pairedBrowser` is the browser that has redeemed it.
 */
export function usePairingCode() {
  const { id: campaignId } = useCampaign();
  const { data: browsers } = usePairedBrowsers();
  const {
    data: pairingCode,
    error,
    mutate,
  } = useMutation({
    async mutationFn() {
      const { expiresInSec, ...fields } = await createPairingCode(campaignId);
      return { ...fields, expiresAt: addSeconds(new Date(), expiresInSec) };
    },
  });
  useEffect(() => {
    mutate();
  }, [mutate]);

  const pairedBrowser = browsers?.find(({ id }) => id === pairingCode?.browserId);
  return { pairingCode, pairedBrowser, error, requestCode: () => mutate() };
}

import { subDays } from 'date-fns';
import { voicemails } from '../../src/db/schema/voicemails.js';
import { createToneWav } from '../createToneWav.js';

const DURATION_SEC = 12;

export async function insertVoicemail(transaction, { campaign, principalId, now }) {
  const createdAt = subDays(now, 6);
  await transaction.insert(voicemails).values({
    campaignId: campaign.id,
    name: 'Sorry I missed you',
    audio: createToneWav(DURATION_SEC),
    contentType: 'audio/wav',
    durationSec: DURATION_SEC,
    isDefault: true,
    identificationConfirmedAt: createdAt,
    identificationUserId: principalId,
    creatorId: principalId,
    createdAt,
  });
}

/** Returns the consent columns of a demo donor. Miriam Okafor and every third donor have consented. */
export function getConsentColumns({ principalId, now }, donor, donorIndex) {
  const hasConsent = donor.lastName === 'Okafor' || donorIndex % 3 === 0;
  return hasConsent ? { voicemailConsentAt: subDays(now, 20), voicemailConsentUserId: principalId } : {};
}

import { generateDonor, readDemoData } from './donors.js';

const SESSIONS = readDemoData('sessions.json');
const FEATURED_DONORS = readDemoData('featuredDonors.json');
const UNASSIGNED_CALL_COUNT = 14;

function isReaskCandidate({ giftsCents, calls }) {
  return giftsCents.length > 0 && calls[0].results[0].kind === 'voicemail';
}

/**
 * Returns every donor of the demo campaign, in list order, with
 * `calls: [{ sessionKey, isSkipped?, results: [{ kind, sessionKey?, ... }] }]`.
 * A result has its own `sessionKey` if it was saved before its call was carried forward.
 */
export function listDemoDonors() {
  let donorCount = 0;
  const createDonor = (call, sector) => ({ ...generateDonor(donorCount++, sector), calls: [call] });
  const createCalledDonors = ({ key, results }) =>
    results.map((kind) => createDonor({ sessionKey: key, results: [{ kind }] }));
  const createPendingDonors = (sessionKey, length, sector) =>
    Array.from({ length }, () => createDonor({ sessionKey, results: [] }, sector));

  const pastDonors = SESSIONS.past.flatMap(createCalledDonors);
  for (const donor of pastDonors.filter(isReaskCandidate)) {
    donor.calls.push({ sessionKey: SESSIONS.reask.key, results: [] });
  }
  return [
    ...FEATURED_DONORS,
    ...pastDonors,
    ...createCalledDonors(SESSIONS.today),
    ...createPendingDonors(SESSIONS.next.key, SESSIONS.next.generatedCallCount),
    ...createPendingDonors(SESSIONS.labor.key, SESSIONS.labor.generatedCallCount, 'labor'),
    ...createPendingDonors(null, UNASSIGNED_CALL_COUNT),
  ];
}

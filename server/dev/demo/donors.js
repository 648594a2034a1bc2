import { readFileSync } from 'node:fs';
import { splitWords } from '../../src/modules/contacts/searchText.js';

export function readDemoData(fileName) {
  return JSON.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8'));
}

/** Returns the element of `items` at `index`, wrapping around. */
export const getCyclicItem = (items, index) => items[index % items.length];

const POOLS = readDemoData('donorPools.json');

// The lengths of these lists and of the pools are mostly coprime, so that combinations rarely repeat.
const ASK_DOLLARS = [1000, 500, 2500, 250, 1500, 3500, 500, 750, 1000, 2000, 250];
const GIFT_COUNTS = [2, 1, 0, 1, 3, 2, 0];
const PHONE_LABEL_SETS = [['Mobile'], ['Mobile', 'Work'], ['Home'], ['Mobile'], ['Mobile', 'Work', 'Home']];
const GIFT_MONTHS = ['March', 'June', 'September', 'October', 'February', 'May', 'November', 'April'];
const GIFT_SHARES_OF_ASK = [0.6, 0.4, 0.2];
const GIFT_STEP_CENTS = 5000;
const FIRST_LINE_NUMBER = 100;

/** Each city has its own area code, whose 555-01xx numbers are allocated in order. */
function createPhones(donorIndex, areaCode) {
  const firstLineNumber = FIRST_LINE_NUMBER + 3 * Math.floor(donorIndex / POOLS.cities.length);
  return getCyclicItem(PHONE_LABEL_SETS, donorIndex).map((label, phoneIndex) => ({
    label,
    e164: `+1${areaCode}5550${firstLineNumber + phoneIndex}`,
  }));
}

function getPriority(askCents) {
  if (askCents >= 250_000) return 'high';
  return askCents <= 25_000 ? 'low' : 'normal';
}

/** Returns the donor at `donorIndex`, in the form of featuredDonors.json but without `calls`. */
export function generateDonor(donorIndex, sector = 'general') {
  const [firstName, lastName] = POOLS.names[donorIndex].split(' ');
  const { areaCode, ...location } = getCyclicItem(POOLS.cities, donorIndex);
  const { prepNote, ...job } = getCyclicItem(POOLS.jobs[sector], donorIndex);
  const askCents = getCyclicItem(ASK_DOLLARS, donorIndex) * 100;
  return {
    firstName,
    lastName,
    ...job,
    ...location,
    phones: createPhones(donorIndex, areaCode),
    giftsCents: GIFT_SHARES_OF_ASK.slice(0, getCyclicItem(GIFT_COUNTS, donorIndex)).map(
      (share) => Math.round((askCents * share) / GIFT_STEP_CENTS) * GIFT_STEP_CENTS,
    ),
    askCents,
    priority: getPriority(askCents),
    prepNotes: `${prepNote} ${getCyclicItem(POOLS.personalNotes, donorIndex)}`,
  };
}

export function formatEmail({ firstName, lastName }) {
  return `${splitWords(firstName)[0]}.${splitWords(lastName).join('')}@example.com`;
}

/** Returns the giving history for `giftsCents`, which are newest first and all before `currentYear`. */
export function formatGivingHistory({ giftsCents }, donorIndex, currentYear) {
  const gifts = giftsCents.map((giftCents, giftIndex) => {
    const month = giftIndex === 0 ? `${getCyclicItem(GIFT_MONTHS, donorIndex)} ` : '';
    return `$${(giftCents / 100).toLocaleString('en-US')} in ${month}${currentYear - 1 - 2 * giftIndex}`;
  });
  return gifts.join(' · ') || null;
}

import { applyRow, createDraft, formatName, getNameKey, hasDifferentCrmId } from './contactDrafts.js';
import { createIssue } from './issues.js';

const getRefKey = ({ system, externalId }) => `${system}:${externalId}`;

/** Makes `draft` findable in `index` by its current CRM ids and numbers. */
function addToIndex(index, draft) {
  for (const ref of draft.contact.externalRefs) {
    if (!index.draftsByRef.has(getRefKey(ref))) index.draftsByRef.set(getRefKey(ref), draft);
  }
  for (const { e164 } of draft.contact.phones) {
    if (!index.draftsByPhone.has(e164)) index.draftsByPhone.set(e164, new Set());
    index.draftsByPhone.get(e164).add(draft);
  }
}

/** Returns the first draft that has one of the numbers of `values`, no other CRM id, and satisfies `predicate`. */
function findByPhone(index, values, predicate = () => true) {
  for (const { e164 } of values.phones) {
    for (const draft of index.draftsByPhone.get(e164) ?? []) {
      if (predicate(draft) && !hasDifferentCrmId(draft, values.externalRefs)) return draft;
    }
  }
  return undefined;
}

/** Returns the draft that is certainly the person in `values`: by CRM id, or else by number and name. */
function findSamePerson(index, values, nameKey) {
  const draftWithId = values.externalRefs
    .map((ref) => index.draftsByRef.get(getRefKey(ref)))
    .find((draft) => draft && !hasDifferentCrmId(draft, values.externalRefs));
  return draftWithId ?? findByPhone(index, values, (draft) => draft.nameKey === nameKey);
}

/** Returns a draft with the same number and another name, preferring one into which this name was merged before. */
function findConflictingDraft(index, values, name) {
  const hadName = (draft) => draft.formerNames.includes(name);
  return findByPhone(index, values, hadName) ?? findByPhone(index, values);
}

function describeConflict({ row, values }, draft, resolution) {
  const isShared = ({ e164 }) => draft.contact.phones.some((phone) => phone.e164 === e164);
  return {
    row,
    name: formatName(values),
    e164: values.phones.find(isShared).e164,
    existingName: formatName(draft.contact),
    existingRow: draft.lastRow?.row ?? null,
    resolution,
  };
}

/**
 * Applies `parsedRows`, in order, to drafts of `storedContacts` and of new contacts.
 * Returns the `drafts` that received a row, in file order, the `nameConflicts`, and the `newRowNumbers`
 * of the rows that create a contact.
 */
export function matchRows(
  parsedRows,
  storedContacts,
  { conflictResolution = 'update', rowResolutions = {} },
) {
  const index = { draftsByRef: new Map(), draftsByPhone: new Map() };
  for (const storedContact of storedContacts) addToIndex(index, createDraft(storedContact));
  const drafts = new Set();
  const nameConflicts = [];
  const newRowNumbers = new Set();

  for (const parsedRow of parsedRows) {
    const { row, values, warnings } = parsedRow;
    const name = formatName(values);
    const nameKey = getNameKey(name);

    let draft = findSamePerson(index, values, nameKey);
    if (draft && draft.nameKey !== nameKey) {
      warnings.push(createIssue('renamed_by_crm_id', null, formatName(draft.contact)));
    }
    const conflictingDraft = draft ? undefined : findConflictingDraft(index, values, name);
    if (conflictingDraft) {
      const resolution = rowResolutions[row] ?? conflictResolution;
      nameConflicts.push(describeConflict(parsedRow, conflictingDraft, resolution));
      if (resolution === 'update') draft = conflictingDraft;
    }
    if (!draft) {
      draft = createDraft(null);
      newRowNumbers.add(row);
    }
    applyRow(draft, parsedRow, nameKey);
    addToIndex(index, draft);
    drafts.add(draft);
  }
  return { drafts: [...drafts], nameConflicts, newRowNumbers };
}

const MAX_CHANGED_ITEM_COUNT = 40;

/** Returns the index of each item of `data` by identity, or null if `data` is not a list that is worth patching. */
export function indexListItems(data) {
  if (!Array.isArray(data) || data.length <= MAX_CHANGED_ITEM_COUNT) return null;
  return new Map(data.map((item, index) => [item, index]));
}

/**
 * Describes `list` relative to the list that `indexByItem` indexes: an unchanged item is its former index, and any
 * other is `{ item }`. Returns null if too many items have changed.
 */
export function createListPatch(list, indexByItem) {
  const patch = list.map((item) => indexByItem.get(item) ?? { item });
  const changedCount = patch.filter((entry) => typeof entry !== 'number').length;
  return changedCount > MAX_CHANGED_ITEM_COUNT ? null : patch;
}

export function applyListPatch(list, patch) {
  return patch.map((entry) => (typeof entry === 'number' ? list[entry] : entry.item));
}

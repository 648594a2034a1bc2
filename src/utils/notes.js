/** Returns the notes of `attemptId` that the last of the unsent `writes` carries, or undefined. */
export function findQueuedNotes(writes, attemptId) {
  return writes
    .filter(({ payload, refusal }) => payload.attemptId === attemptId && !refusal)
    .map(({ payload }) => payload.text ?? payload.result?.notes)
    .findLast((text) => text !== undefined);
}

/** Returns the index in `nextText` that corresponds to `index` in `previousText`, assuming one changed range. */
export function mapTextIndex(index, previousText, nextText) {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === nextText[prefixLength])
    prefixLength += 1;
  if (index <= prefixLength) return index;

  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  )
    suffixLength += 1;
  const isInSuffix = index >= previousText.length - suffixLength;
  if (isInSuffix) return index + nextText.length - previousText.length;
  return Math.min(index, nextText.length - suffixLength);
}

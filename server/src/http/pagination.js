import { createFieldError } from './errors.js';

/** Returns the sort key in `cursor`, validated against the tuple `keySchema`, or null for the first page. */
export function decodeCursor(cursor, keySchema) {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid', 'cursor must be the nextCursor of a previous page');
  }
}

/** Builds a page from `rows`, which were queried with `limit + 1` to detect a further page. */
export function createPage(rows, limit, getSortKey) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const items = rows.slice(0, limit);
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url') };
}

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60_000;

/** Options for a query that is available offline. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: SEVEN_DAYS_MS };

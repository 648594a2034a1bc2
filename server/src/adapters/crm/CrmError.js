const RETRYABLE_CODES = ['timeout', 'unreachable', 'unavailable', 'rate_limited', 'person_pending'];

/** A failed CRM operation. `code` is one of `SYNC_ERROR_CODES`; `detail` is the CRM's own explanation, if any. */
export class CrmError extends Error {
  constructor(code, message, { detail = null } = {}) {
    super(message);
    Object.assign(this, { name: 'CrmError', code, detail, isRetryable: RETRYABLE_CODES.includes(code) });
  }
}

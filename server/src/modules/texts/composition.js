import { SegmentedMessage } from 'sms-segments-calculator';
import { LIMITS } from '../../constants.js';
import { ApiError } from '../../http/errors.js';

export const MERGE_FIELDS = ['first_name', 'ask', 'pledge', 'principal_name', 'donate_link'];
export const OPT_OUT_FOOTER = 'Reply STOP to opt out';

const MERGE_FIELD_PATTERN = /\{(\w+)\}/g;

export const listMergeFields = (body) => [
  ...new Set([...body.matchAll(MERGE_FIELD_PATTERN)].map(([, fieldName]) => fieldName)),
];

export const requiresUnicode = (body) => new SegmentedMessage(body).encodingName === 'UCS-2';

/** Returns `body` as it is sent. Throws a 422 error for a merge field with no value, or too many segments. */
export function composeText(body, { mergeValues, optOutFooter }) {
  const fieldNames = listMergeFields(body).filter(
    (name) => !MERGE_FIELDS.includes(name) || !mergeValues[name],
  );
  if (fieldNames.length > 0) {
    throw new ApiError(422, 'merge_field_missing', `body has no value for ${fieldNames.join(', ')}`, {
      details: { fieldNames },
    });
  }

  // The segment calculator counts CRLF as one character outside GSM-7.
  const mergedBody = body
    .replace(MERGE_FIELD_PATTERN, (match, name) => mergeValues[name])
    .replaceAll('\r\n', '\n');
  const isFooterMissing = optOutFooter && !mergedBody.endsWith(optOutFooter);
  const composedBody = isFooterMissing ? `${mergedBody}\n${optOutFooter}` : mergedBody;
  const segmentCount = new SegmentedMessage(composedBody).segmentsCount;
  if (segmentCount > LIMITS.maxSegmentCount) {
    const message = `body must have at most ${LIMITS.maxSegmentCount} segments, received ${segmentCount}`;
    throw new ApiError(422, 'too_many_segments', message, { details: { segmentCount } });
  }
  return composedBody;
}

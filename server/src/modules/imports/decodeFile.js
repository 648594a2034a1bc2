import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../../constants.js';
import { ApiError } from '../../http/errors.js';

const SAVE_AS_CSV = 'Save it as CSV UTF-8';
// The decoder reports each invalid byte sequence as U+FFFD. NUL occurs only in binary data.
const INVALID_TEXT_PATTERN = /[\0\uFFFD]/;
// Some reports with the extension .xls are HTML tables.
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|head|meta|style|div|table)/i;

/** Returns the text of an uploaded `file`: UTF-8, or the UTF-16 that its byte order mark declares. */
export async function decodeFile(file) {
  const maxByteCount = LIMITS.maxImportByteCount;
  if (file.size > maxByteCount) {
    throw new ApiError(413, 'body_too_large', `file has ${file.size} bytes; the limit is ${maxByteCount}`, {
      details: { maxByteCount, byteCount: file.size },
    });
  }
  // The "decode" algorithm of the WHATWG Encoding Standard.
  const text = legacyHookDecode(await file.arrayBuffer());
  if (INVALID_TEXT_PATTERN.test(text)) {
    throw new ApiError(422, 'invalid_encoding', `file is not valid UTF-8 or UTF-16 text. ${SAVE_AS_CSV}`);
  }
  if (MARKUP_PATTERN.test(text)) throw new ApiError(422, 'not_csv', `file is HTML or XML. ${SAVE_AS_CSV}`);
  return text;
}

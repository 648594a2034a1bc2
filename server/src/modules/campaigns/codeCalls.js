import { ApiError, createFieldError } from '../../http/errors.js';
import { isDestinationAllowed } from '../../utils/destinations.js';
import { requirePhone } from '../../utils/phoneNumbers.js';
import { generateCode, getInitialCodeColumns } from '../auth/oneTimeCodes.js';
import { consumeRateLimit } from '../rateLimits/service.js';

/**
 * Checks the destination and the rate limits of a code call to `phoneText`, the request field `fieldName`.
 * Returns `{ e164, code, columns }`. The caller stores `columns`, then calls `speakCode`.
 */
export async function prepareCodeCall(context, { phoneText, country, fieldName }) {
  const { adapters, config, user } = context;
  if (!adapters.telephony) {
    throw new ApiError(409, 'telephony_unavailable', 'no telephony adapter is configured');
  }
  const { e164 } = requirePhone(phoneText, country, fieldName);
  if (!isDestinationAllowed(e164, config.callCountries)) {
    const message = `${fieldName} must be a non-premium number in ${config.callCountries.join(', ')}`;
    throw createFieldError(fieldName, 'unsupported_number', message);
  }
  await consumeRateLimit(context, 'codeCallsPerUser', user.id);
  await consumeRateLimit(context, 'codeCallsPerNumber', e164);
  await consumeRateLimit(context, 'dailyCodeCallsPerNumber', e164);

  const { code, codeHash } = await generateCode();
  return { e164, code, columns: { e164, ...getInitialCodeColumns(adapters.clock, codeHash) } };
}

export async function speakCode({ adapters, logger }, { e164, code }) {
  try {
    await adapters.telephony.placeCodeCall({ e164, code });
  } catch (error) {
    logger.error({ error }, 'placing a code call failed');
    throw new ApiError(502, 'code_call_failed', 'the telephony adapter could not place the code call');
  }
}

import { and, eq, ne } from 'drizzle-orm';
import { authTokens } from '../../db/schema/accounts.js';
import { pushTokens } from '../../db/schema/notifications.js';

/** Makes `token` the only device token of the request's auth token, taking it from any previous user. */
export async function savePushToken({ database, tokenHash }, { token, platform }) {
  const columns = { platform, authTokenHash: tokenHash };
  await database
    .insert(pushTokens)
    .values({ token, ...columns })
    .onConflictDoUpdate({ target: pushTokens.token, set: columns });
  await database
    .delete(pushTokens)
    .where(and(eq(pushTokens.authTokenHash, tokenHash), ne(pushTokens.token, token)));
}

export async function deletePushToken({ database, tokenHash }) {
  await database.delete(pushTokens).where(eq(pushTokens.authTokenHash, tokenHash));
}

/** Returns true if the gateway accepted `message`. Deletes the token of `device` if it is invalid. */
async function pushToDevice({ database, adapters, logger }, device, message) {
  try {
    const status = await adapters.pushSender.send(device, message);
    if (status === 'invalid_token')
      await database.delete(pushTokens).where(eq(pushTokens.token, device.token));
    return status === 'sent';
  } catch (error) {
    logger.warn({ error, platform: device.platform }, 'sending a push notification failed');
    return false;
  }
}

/** Pushes `message` to every device of `userId`. Returns true if the gateway accepted it for at least one. */
export async function pushToUser(context, userId, message) {
  if (!context.adapters.pushSender) return false;
  const devices = await context.database
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(authTokens, eq(authTokens.tokenHash, pushTokens.authTokenHash))
    .where(eq(authTokens.userId, userId));
  const results = await Promise.all(devices.map((device) => pushToDevice(context, device, message)));
  return results.includes(true);
}

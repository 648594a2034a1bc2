const REQUEST_TIMEOUT_MS = 10_000;
/** Must equal the channel that the app creates in src/adapters/pushService.js. */
const ANDROID_CHANNEL_ID = 'reminders';

/** The APNs reasons and FCM messages for a token that will never work again. gorush passes them through. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

// expo-notifications reads a remote notification's `data` from the payload key `body`, on both platforms.

function createIosFields({ id, data, timeToLiveSec }, iosTopic) {
  return {
    platform: 1,
    topic: iosTopic,
    push_type: 'alert',
    collapse_id: id,
    // APNs compares this with the real time, so the injected clock does not apply.
    expiration: Math.floor(Date.now() / 1000) + timeToLiveSec,
    data: { body: data },
  };
}

// There is no `topic` here: on Android it would broadcast the message to an FCM topic.
function createAndroidFields({ id, data, timeToLiveSec }) {
  return {
    platform: 2,
    android: { ttl: `${timeToLiveSec}s`, notification: { channel_id: ANDROID_CHANNEL_ID, tag: id } },
    data: { body: data, tag: id },
  };
}

/**
 * Returns a push sender for the gorush server at `url`. `iosTopic` is the app's bundle identifier.
 *
 * `send({ token, platform }, { id, title, body, data, timeToLiveSec })` resolves to `'sent'` or
 * `'invalid_token'`, and throws on any other failure. A notification replaces an earlier one with the same `id`.
 * gorush reports failures only if it runs with `core.sync: true`.
 */
export function createPushGateway({ url, iosTopic }) {
  const endpointUrl = `${url.replace(/\/$/, '')}/api/push`;

  // Each request has one token, because gorush masks the tokens in its error logs.
  async function send({ token, platform }, message) {
    const notification = {
      notif_id: message.id,
      tokens: [token],
      title: message.title,
      message: message.body,
      priority: 'high',
      sound: 'default',
      ...(platform === 'ios' ? createIosFields(message, iosTopic) : createAndroidFields(message)),
    };
    const response = await fetch(endpointUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`push gateway answered with status ${response.status}`);

    const { counts, logs } = await response.json();
    if (counts === 0) throw new Error(`platform ${platform} is not enabled in the push gateway`);
    const failure = logs?.find((entry) => entry.type === 'failed-push');
    if (!failure) return 'sent';
    if (INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalid_token';
    throw new Error(`push gateway failed for platform ${platform}: ${failure.error}`);
  }

  return { send };
}

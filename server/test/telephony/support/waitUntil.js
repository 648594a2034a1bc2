import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 40_000;

/** Returns the first truthy result of `getResult()`. */
export async function waitUntil(description, getResult) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
}

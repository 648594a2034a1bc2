import { createCallList } from './factories.js';
import { connectCall } from './requests.js';

/** Returns the result of `createCallList` with `attempt`, the principal's connected call to its first contact. */
export async function createLiveCall(server, { callCount = 1, ...dialFields } = {}) {
  const list = await createCallList(server, callCount);
  return { ...list, attempt: await connectCall(server, list.principal, list.call, dialFields) };
}

/** Returns the fake adapter's record of `attempt`, or undefined if it has hung up. */
export function findAdapterCall(server, attempt) {
  return server.telephony.getLiveCalls().find(({ attemptId }) => attemptId === attempt.id);
}

export const getErrorCode = ({ body }) => body?.error?.code;

import { recordReceipt } from './delivery.js';
import { receiveText } from './inbound.js';

/** Returns the routes on which the `sms` adapter takes its gateway's callbacks. The adapter authenticates them. */
export function createCallbackRoutes(context) {
  return context.adapters.sms.createCallbackRoutes({
    onReceipt: (receipt) => recordReceipt(context, receipt),
    onText: (message) => receiveText(context, message),
  });
}

import { createFakeTelephony } from '../../dev/telephony.fake.js';
import { describeTelephonyContract } from './contract.js';

describeTelephonyContract('fake', () => {
  const telephony = createFakeTelephony({ defaultScenario: 'manual' });
  const { emitEvent } = telephony;
  const network = {
    // The fake's caller is present from the start.
    joinCaller: async () => {},
    acceptLine: async () => {},
    ringContact: ({ attemptId }) => emitEvent({ attemptId, type: 'ringing' }),
    answerContact: ({ attemptId }) => emitEvent({ attemptId, type: 'answered' }),
    rejectContact: ({ attemptId }, reason) => emitEvent({ attemptId, type: 'ended', reason }),
    hangUpContact: ({ attemptId }) => emitEvent({ attemptId, type: 'ended', reason: 'contact_hangup' }),
    joinAndLeaveListener: ({ attemptId, userId }) => emitEvent({ attemptId, type: 'listenerLeft', userId }),
    getReceivedDigits: ({ e164 }) => telephony.getLiveCalls().find((call) => call.e164 === e164).sentDigits,
    receiveCode: async (e164) => telephony.codeCalls.find((call) => call.e164 === e164).code,
  };
  return { telephony, network };
});

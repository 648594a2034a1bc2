import { closeLine, getLine } from './line.js';
import { deletePhone, findUserPhone, placePhoneCodeCall, verifyPhone } from './phone.js';
import { LineSchema, PhoneCodeCallInputSchema, PhoneCodeInputSchema, UserPhoneSchema } from './schemas.js';

export const lineRoutes = [
  {
    operationId: 'getUserPhone',
    summary: "Get the user's verified number, which the `phone` channel rings",
    method: 'get',
    path: '/me/phone',
    access: 'user',
    response: UserPhoneSchema,
    handle: ({ database, user }) => findUserPhone(database, user.id),
  },
  {
    operationId: 'placePhoneCodeCall',
    summary:
      'Speak a code to `phone`. A verified number stays in force. ' +
      'Codes: 409 `telephony_unavailable`, 502 `code_call_failed`. Field codes: `invalid_phone`, `unsupported_number`',
    method: 'post',
    path: '/me/phone/code-call',
    access: 'user',
    body: PhoneCodeCallInputSchema,
    status: 202,
    handle: (context, { body }) => placePhoneCodeCall(context, body),
  },
  {
    operationId: 'verifyUserPhone',
    summary:
      "Make the number of the latest code call the user's number. Field codes: `wrong_code`, `expired_code`",
    method: 'post',
    path: '/me/phone/verify',
    access: 'user',
    body: PhoneCodeInputSchema,
    response: UserPhoneSchema,
    handle: (context, { body }) => verifyPhone(context, body),
  },
  {
    operationId: 'deleteUserPhone',
    summary: "Remove the user's number and close their line",
    method: 'delete',
    path: '/me/phone',
    access: 'user',
    handle: deletePhone,
  },
  {
    operationId: 'getLine',
    summary: "Get the state of the server's call to the user's own phone",
    method: 'get',
    path: '/me/line',
    access: 'user',
    response: LineSchema,
    handle: getLine,
  },
  {
    operationId: 'closeLine',
    summary: "Hang up the user's line. A call on it ends as `dropped`",
    method: 'delete',
    path: '/me/line',
    access: 'user',
    handle: (context) => closeLine(context, context.user.id),
  },
];

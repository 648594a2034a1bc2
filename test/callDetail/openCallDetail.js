import { act, screen } from '@testing-library/react-native';
import { getRow, openCallList } from '../callList/openCallList';
import { advanceTime } from '../support/renderApp';

export const TWO_PHONES = [
  { label: 'Mobile', e164: '+13125550142' },
  { label: 'Work', e164: '+13125550178' },
];

/** Opens the second of two calls, to Miriam Okafor. Returns the result of `openCallList` with `call`. */
export async function openCallDetail(callFields, options) {
  const app = await openCallList([{ name: 'Ana Ruiz' }, { name: 'Miriam Okafor', ...callFields }], options);
  await app.user.press(getRow('Miriam Okafor'));
  await advanceTime(10);
  return { ...app, call: app.calls[1] };
}

/** Replaces the text of the field `label` and leaves the field. */
export async function editField(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTime(10);
}

/** Tells the app that `call` was changed on another device. */
export async function publishChange(api, call) {
  await act(async () => api.emitEvent({ type: 'calls.changed', contactIds: [call.contactId] }));
  await advanceTime(10);
}

export const getRequestBodies = (api, operationId) => api.getRequests(operationId).map(({ body }) => body);

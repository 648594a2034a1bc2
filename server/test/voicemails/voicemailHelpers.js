import { createToneWav } from '../../dev/createToneWav.js';
import { createCallList, requireSuccess } from '../support/factories.js';

export const getLibraryPath = (member) => `/campaigns/${member.campaignId}/voicemails`;

export function postVoicemail(member, { audio = createToneWav(2), ...fields } = {}) {
  const form = new FormData();
  form.set('file', new File([audio], 'voicemail'));
  const values = { name: 'Missed you', isIdentificationConfirmed: true, ...fields };
  for (const [fieldName, value] of Object.entries(values)) form.set(fieldName, String(value));
  return member.post(getLibraryPath(member), form);
}

export async function createVoicemail(member, fields) {
  return requireSuccess(await postVoicemail(member, fields));
}

export async function setConsent(member, call, hasConsent) {
  return requireSuccess(await member.put(`/contacts/${call.contactId}/voicemail-consent`, { hasConsent }));
}

/** Returns the result of `createCallList` with a confirmed `voicemail` and the consent of the first contact. */
export async function createDropList(server) {
  const list = await createCallList(server, 2);
  await setConsent(list.principal, list.call, true);
  return { ...list, voicemail: await createVoicemail(list.staff) };
}

export const postDrop = ({ principal, call }, fields = {}) =>
  principal.post(`/calls/${call.id}/voicemail-drop`, fields);

export const emitEvent = (server, attempt, type, reason) =>
  server.telephony.emitEvent({ attemptId: attempt.id, type, reason });

/** Returns the result of `createDropList` with `attempt`, on which a drop is requested and a greeting plays. */
export async function createGreetingCall(server) {
  const list = await createDropList(server);
  const { attempt } = requireSuccess(await postDrop(list));
  await emitEvent(server, attempt, 'answered');
  await emitEvent(server, attempt, 'machineDetected');
  return { ...list, attempt };
}

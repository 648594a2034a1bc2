import { randomUUID } from 'expo-crypto';
import { buildText, buildThread } from '../../dev/textHandlers.fake';
import { createSessionApi, renderCallingApp } from '../dialer/dialerSupport';
import { advanceTime, openSidebarItem } from '../support/renderApp';

export const TEMPLATES = [
  { name: 'Thank you', purpose: 'thanks', body: '{first_name}, thanks for {pledge}!' },
  { name: 'Missed you', purpose: 'missed_call', body: 'Sorry I missed you, {first_name}.' },
].map((template) => ({ id: randomUUID(), ...template }));

export const getBodies = (api, operationId) => api.getRequests(operationId).map(({ body }) => body);

/** Opens the inbox, with one thread with Miriam Okafor. Returns the result of `renderCallingApp` with `thread`. */
export async function openInbox({ thread: threadFields, text: textFields, role } = {}) {
  const api = createSessionApi({ role, textTemplates: [...TEMPLATES] });
  const thread = buildThread(api.records.calls[0], threadFields);
  api.records.threads.push(thread);
  api.records.texts.push(
    buildText(thread, { direction: 'in', status: 'delivered', body: 'Call me', ...textFields }),
  );
  const app = await renderCallingApp(api);
  await openSidebarItem(app.user, /^Texts/);
  await advanceTime(10);
  return { ...app, thread };
}

export async function openThread(options) {
  const app = await openInbox(options);
  await app.pressButton(/^Miriam Okafor, .*(Call me|Not delivered)/);
  return app;
}

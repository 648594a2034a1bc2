import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { requestApi } from './api';
import { getButton } from './app';

const US_AREA_CODES = [217, 224, 309, 312, 618, 630, 708, 773, 815, 847];

const PASSWORD = 'correct horse battery';

export const createEmail = () => `elena.${randomUUID().slice(0, 8)}@example.com`;

/** Returns a random 555 number. Code calls are rate limited, and a verified caller ID is unique. */
export function createPhone() {
  const [areaCode, lineNumber] = [US_AREA_CODES[randomInt(US_AREA_CODES.length)], randomInt(1000, 10_000)];
  return { text: `(${areaCode}) 555-${lineNumber}`, e164: `+1${areaCode}555${lineNumber}` };
}

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Waits for the email to `email` whose subject matches `subjectPattern`, and returns the code in it. */
export async function waitForEmailedCode(email, subjectPattern = /confirmation code/) {
  const findEmail = async () =>
    (await requestApi('GET', `/dev/emails?to=${email}`)).find(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findEmail).toBeDefined();
  return /\d{6}/.exec((await findEmail()).subject)[0];
}

export async function waitForSpokenCode(e164) {
  const listCodeCalls = () => requestApi('GET', `/dev/code-calls?to=${encodeURIComponent(e164)}`);
  await expect.poll(listCodeCalls).not.toHaveLength(0);
  return (await listCodeCalls())[0].code;
}

/** Creates a confirmed account without a campaign. Returns a member for `openApp`. */
export async function createAccount() {
  const account = { email: createEmail(), password: PASSWORD };
  await requestApi('POST', '/auth/sign-up', { body: { ...account, displayName: 'Elena Alvarez' } });
  const code = await waitForEmailedCode(account.email);
  const { token, user } = await requestApi('POST', '/auth/verify-email', { body: { ...account, code } });
  return { ...user, token, campaignId: null };
}

export async function submitSignIn(page, email, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUp(page, email) {
  await getField(page, 'Your name').fill('Elena Alvarez');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function submitCampaign(page, phone) {
  await getField(page, 'Campaign name').fill('Alvarez for Senate');
  await getField(page, 'Caller ID number').fill(phone.text);
  await getButton(page, 'Create campaign').click();
}

/** Presses the button `buttonName` and answers the file picker with `file`: a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file, buttonName = 'Choose a file') {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooserPromise).setFiles(file);
}

export function createCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

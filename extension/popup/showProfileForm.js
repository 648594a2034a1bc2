import { addInboxCall, checkProfile } from './api.js';
import { addSubmitHandler, setNotice, showView } from './dom.js';
import { toInboxCall, toProfile } from './formValues.js';
import { addPhoneField, readFields, showFieldErrors, writeFields } from './profileFields.js';
import { deleteDraft, loadDraft, saveDraft } from './storage.js';

const IDENTIFYING_FIELDS = ['firstName', 'lastName', 'phones', 'externalId'];
const CHECK_DELAY_MS = 400;

function getNoticeName({ isDoNotCall, listedIn, errorCode, hasPhone, hasCrmDetails }) {
  if (isDoNotCall) return 'do_not_call';
  if (errorCode) return errorCode;
  if (listedIn) return `listed_in_${listedIn}`;
  if (hasPhone === false) return 'no_phone';
  return hasCrmDetails ? 'crm_details' : null;
}

function getErrorStatus({ code, details }) {
  if (code === 'do_not_call') return { isDoNotCall: true };
  if (code === 'already_listed') return { listedIn: details.listedIn };
  return code === 'validation_failed' ? {} : { errorCode: code };
}

function showConfirmation({ firstName, lastName }) {
  const view = showView('sent');
  view.querySelector('h1').textContent = `${firstName} ${lastName} is in the inbox`;
  view.querySelector('button').addEventListener('click', () => window.close());
  view.querySelector('button').focus();
}

/** Shows `profile`, which was read from `url`. Calls `onRevoked()` if the server refuses the token. */
export async function showProfileForm({ pairing, url, profile, onRevoked }) {
  // A call script page shows one contact after another at the same URL.
  const draftKey = JSON.stringify([url, profile.externalId, profile.firstName, profile.lastName]);
  const draft = await loadDraft(draftKey);
  const form = showView('profile-form');
  const submitButton = form.querySelector('[type=submit]');
  const readValues = () => ({ ...readFields(form), system: profile.system });
  let status = {};
  let latestRequestId = 0;
  let checkTimer;

  function setStatus(newStatus) {
    status = { ...newStatus, isDoNotCall: newStatus.isDoNotCall || profile.isDoNotCall };
    setNotice(form, getNoticeName(status));
    submitButton.disabled = status.isDoNotCall || status.listedIn === 'inbox';
    submitButton.textContent =
      status.listedIn && !submitButton.disabled ? 'Add another call' : 'Add to Pledgeline';
  }

  async function refreshStatus() {
    const requestId = ++latestRequestId;
    const newStatus = await checkProfile(pairing, toProfile(readValues())).catch(getErrorStatus);
    if (requestId !== latestRequestId) return;
    if (newStatus.errorCode === 'unauthenticated') return onRevoked();
    setStatus(newStatus);
  }

  // A check on blur could resize the popup during the click that caused the blur, which would then miss.
  function handleInput({ target }) {
    saveDraft(draftKey, readFields(form));
    if (!IDENTIFYING_FIELDS.includes(target.name)) return;
    clearTimeout(checkTimer);
    checkTimer = setTimeout(refreshStatus, CHECK_DELAY_MS);
  }

  async function submitCall() {
    // A status check that is due or running would replace this request's result.
    clearTimeout(checkTimer);
    latestRequestId += 1;
    const call = { ...toInboxCall(readValues()), isRepeatAllowed: Boolean(status.listedIn) };
    if (Number.isNaN(call.askCents)) return showFieldErrors(form, { askCents: 'invalid' });
    try {
      await addInboxCall(pairing, call);
    } catch (error) {
      if (error.code === 'unauthenticated') return onRevoked();
      setStatus(getErrorStatus(error));
      return showFieldErrors(form, error.fields);
    }
    await deleteDraft(draftKey);
    showConfirmation(call);
  }

  writeFields(form, draft ?? profile);
  setStatus({});
  form.elements.addPhone.addEventListener('click', () => addPhoneField(form).focus());
  form.addEventListener('input', handleInput);
  addSubmitHandler(form, submitCall);
  form.elements.askCents.focus();
  await refreshStatus();
}

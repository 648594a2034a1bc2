import { getFieldMessage, getNotice } from './messages.js';

// Text from a page or the server is only ever assigned to `textContent` or `value`.

export function cloneTemplate(templateId) {
  return document.getElementById(templateId).content.firstElementChild.cloneNode(true);
}

/** Replaces the popup's content with the template `templateId`, and returns its root element. */
export function showView(templateId) {
  const view = cloneTemplate(templateId);
  document.querySelector('main').replaceChildren(view);
  return view;
}

/** Shows the notice `name` of `messages.js` in `form`, or none if `name` is null. */
export function setNotice(form, name) {
  const container = form.querySelector('.notices');
  if (!name) return container.replaceChildren();
  const { tone, title, text } = getNotice(name);
  const notice = cloneTemplate('notice');
  notice.classList.add(tone);
  notice.querySelector('strong').textContent = title;
  notice.querySelector('span').textContent = text;
  container.replaceChildren(notice);
}

export function clearFieldErrors(form) {
  for (const message of form.querySelectorAll('.field-error')) message.remove();
  for (const input of form.querySelectorAll('[aria-invalid]')) {
    input.removeAttribute('aria-invalid');
    input.removeAttribute('aria-describedby');
  }
}

/** Shows the message for `fieldCode` under `input`, and focuses the form's first invalid input. */
export function showFieldError(input, fieldCode) {
  const message = cloneTemplate('field-error');
  message.id = crypto.randomUUID();
  message.textContent = getFieldMessage(input.name, fieldCode);
  input.setAttribute('aria-invalid', 'true');
  input.setAttribute('aria-describedby', message.id);
  input.closest('.field').append(message);
  input.form.querySelector('[aria-invalid]').focus();
}

/** Calls `submit()` for each submit event of `form`, except while an earlier call is running. */
export function addSubmitHandler(form, submit) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.hasAttribute('aria-busy')) return;
    form.setAttribute('aria-busy', 'true');
    clearFieldErrors(form);
    try {
      await submit();
    } finally {
      form.removeAttribute('aria-busy');
    }
  });
}

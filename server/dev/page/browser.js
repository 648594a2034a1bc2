/* global document, DOMParser */

const REFRESH_INTERVAL_MS = 1000;

const errorBanner = document.getElementById('error');
const renderedMarkup = new Map(listSections(document).map((section) => [section.id, section.innerHTML]));

function listSections(page) {
  return [...page.querySelectorAll('section')];
}

function showError(message) {
  errorBanner.textContent = message;
  errorBanner.hidden = false;
}

/** Replaces only a section that changed, so that selected text and open emails stay as they are. */
function updateSection({ id, innerHTML }) {
  if (renderedMarkup.get(id) === innerHTML) return;
  renderedMarkup.set(id, innerHTML);
  const section = document.getElementById(id);
  const focusedIndex = [...section.querySelectorAll('button')].indexOf(document.activeElement);
  section.innerHTML = innerHTML;
  section.querySelectorAll('button')[focusedIndex]?.focus();
}

async function refreshPage() {
  const response = await fetch('/dev');
  listSections(new DOMParser().parseFromString(await response.text(), 'text/html')).forEach(updateSection);
  errorBanner.hidden = true;
}

async function sendRequest({ method, path, body }) {
  const response = await fetch(path, { method, body, headers: { 'content-type': 'application/json' } });
  if (response.ok) await refreshPage();
  else showError((await response.json()).error.message);
}

const showConnectionError = () => showError('The dev server is not answering. Start it with npm run dev.');

document.addEventListener('click', ({ target }) => {
  const button = target.closest('button');
  if (button) sendRequest(button.dataset).catch(showConnectionError);
});
setInterval(() => refreshPage().catch(showConnectionError), REFRESH_INTERVAL_MS);

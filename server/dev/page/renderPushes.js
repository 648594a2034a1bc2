import { html } from 'hono/html';

const MAX_PUSH_COUNT = 5;
const PLATFORM_LABELS = { 1: 'iOS', 2: 'Android' };

/** Returns the /dev section for the notifications that the fake push gateway accepted. */
export function renderPushes({ pushes }) {
  const items = pushes.slice(0, MAX_PUSH_COUNT).map(
    ({ title, message, platform }) =>
      html`<li class="row">
        <div>
          <strong>${title}</strong>
          <p>${message}</p>
        </div>
        <span class="chip">${PLATFORM_LABELS[platform]}</span>
      </li>`,
  );
  return html`<section id="pushes">
    <h2>Push notifications</h2>
    ${
      items.length > 0
        ? html`<ul>
            ${items}
          </ul>`
        : html`<p>Sign in as the principal, then move the clock past a session's reminder.</p>`
    }
  </section>`;
}

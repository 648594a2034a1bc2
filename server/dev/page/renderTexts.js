import { html } from 'hono/html';

const MAX_TEXT_COUNT = 3;
const REPLIES = ['Sounds good 👍', 'STOP', 'START', 'HELP'];

function renderButton(label, method, path, body) {
  return html`<button
    data-method="${method}"
    data-path="/dev/texts${path}"
    data-body="${JSON.stringify(body)}"
  >
    ${label}
  </button>`;
}

function renderText({ id, from, to, body }) {
  return html`<li class="row">
    <div>
      <strong>${to}</strong>
      <p>${body}</p>
    </div>
    <div class="buttons">
      ${renderButton('Delivered', 'POST', '/receipts', { id, status: 'delivered' })}
      ${renderButton('Failed', 'POST', '/receipts', { id, status: 'failed' })}
      ${REPLIES.map((reply) => renderButton(`Reply ${reply}`, 'POST', '/inbound', { from: to, to: from, body: reply }))}
    </div>
  </li>`;
}

/** Returns the /dev section for the texts that the fake Kannel accepted. */
export function renderTexts({ kannel: { messages, isLinkUp } }) {
  return html`<section id="texts">
    <h2>Texts</h2>
    ${
      messages.length > 0
        ? html`<ul>
            ${messages.slice(0, MAX_TEXT_COUNT).map(renderText)}
          </ul>`
        : html`<p>Send a text in the app, then play the carrier and the contact from here.</p>`
    }
    <div class="buttons">
      ${renderButton(isLinkUp ? 'Cut the carrier link' : 'Restore the carrier link', 'PUT', '/link', { isLinkUp: !isLinkUp })}
    </div>
  </section>`;
}

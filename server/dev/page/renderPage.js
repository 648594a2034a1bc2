import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { html } from 'hono/html';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { DEMO_TIME_ZONE } from '../demo/campaigns.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins.js';
import { renderCrms } from './renderCrms.js';
import { renderPushes } from './renderPushes.js';
import { renderTexts } from './renderTexts.js';

const SCENARIO_LABELS = {
  answer: 'Answers',
  machine: 'Answering machine',
  ring_out: 'Rings out',
  busy: 'Busy',
  invalid_number: 'Invalid number',
  manual: 'Waits for me',
};
const STATE_LABELS = { connecting: 'Connecting', ringing: 'Ringing', connected: 'Connected' };
const CLOCK_STEPS_MS = { '+10 min': 600_000, '+1 hour': 3_600_000, '+1 day': 86_400_000 };

const formatPhone = (e164) => parsePhoneNumberFromString(e164)?.formatNational() ?? e164;

/** browser.js sends the request that the button's data attributes describe. */
function renderRequestButton(label, { method, path, body = {}, variant = '' }) {
  return html`<button
    class="${variant}"
    data-method="${method}"
    data-path="/dev${path}"
    data-body="${JSON.stringify(body)}"
  >
    ${label}
  </button>`;
}

function renderCodeList(title, codes, emptyText) {
  const items = codes.map(
    ({ code, recipient }) => html`<li><strong class="code">${code}</strong> <span>${recipient}</span></li>`,
  );
  return html`<div>
    <h2>${title}</h2>
    ${
      items.length > 0
        ? html`<ol>
            ${items}
          </ol>`
        : html`<p>${emptyText}</p>`
    }
  </div>`;
}

function renderCodes({ emailedCodes, codeCalls }) {
  const spokenCodes = codeCalls.map(({ e164, code }) => ({ code, recipient: formatPhone(e164) }));
  return html`<section id="codes" aria-live="polite">
    ${renderCodeList('Emailed code', emailedCodes, 'Create an account or reset a password, and the code appears here.')}
    ${renderCodeList('Spoken code', spokenCodes, 'Verify a caller ID or your own phone, and the code from the call appears here.')}
  </section>`;
}

function renderLogins({ isDemoSeeded }) {
  const rows = DEMO_LOGINS.map(
    ({ role, email, displayName }) =>
      html`<li class="row">
        <div>
          <strong class="selectable">${email}</strong>
          <p>${displayName}</p>
        </div>
        <span class="chip">${role}</span>
      </li>`,
  );
  const logins = html`<p>The password for all three is <code class="selectable">${DEMO_PASSWORD}</code></p>
    <ul>
      ${rows}
    </ul>`;
  return html`<section id="logins">
    <h2>Demo logins</h2>
    ${isDemoSeeded ? logins : html`<p>This database has no demo campaign. Create an account in the app.</p>`}
  </section>`;
}

function renderNextCall({ nextScenario }) {
  const buttons = Object.entries(SCENARIO_LABELS).map(
    ([scenario, label]) =>
      html`<button
        aria-pressed="${String(scenario === nextScenario)}"
        data-method="PUT"
        data-path="/dev/next-call"
        data-body="${JSON.stringify({ scenario })}"
      >
        ${label}
      </button>`,
  );
  return html`<section id="next-call">
    <h2>Next call</h2>
    <p>Choose what happens when the app dials. The choice lasts for one call.</p>
    <div class="buttons">${buttons}</div>
  </section>`;
}

function describeLiveCall({ e164, state, callerLine, isCallerMuted, sentDigits, listeners }) {
  return [
    formatPhone(e164),
    STATE_LABELS[state],
    callerLine && `via ${formatPhone(callerLine.e164)}`,
    isCallerMuted && 'caller muted',
    sentDigits && `keys ${sentDigits}`,
    listeners.length > 0 && `${listeners.length} listening`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Renders the buttons that simulate a lost connection of the caller or of a listener. */
function renderDropButtons({ attemptId, callerLine, listeners }) {
  const dropRequest = callerLine
    ? { method: 'DELETE', path: `/lines/${callerLine.userId}` }
    : { method: 'POST', path: `/calls/${attemptId}/events`, body: { type: 'ended', reason: 'dropped' } };
  return [
    renderRequestButton('Drop the caller', dropRequest),
    ...listeners.map(({ userId, displayName }) =>
      renderRequestButton(`Drop ${displayName}`, {
        method: 'DELETE',
        path: `/calls/${attemptId}/listeners/${userId}`,
      }),
    ),
  ];
}

function renderLiveCall(liveCall) {
  const { attemptId, contactName, state } = liveCall;
  const request = { method: 'POST', path: `/calls/${attemptId}/events` };
  const isConnected = state === 'connected';
  const hangUpEvent = { type: 'ended', reason: isConnected ? 'contact_hangup' : 'busy' };
  return html`<li class="row">
    <div>
      <strong>${contactName}</strong>
      <p>${describeLiveCall(liveCall)}</p>
    </div>
    <div class="buttons">
      ${!isConnected && renderRequestButton('Answer', { ...request, body: { type: 'answered' }, variant: 'answer' })}
      ${renderRequestButton(isConnected ? 'Hang up' : 'Reject', { ...request, body: hangUpEvent, variant: 'end' })}
      ${renderDropButtons(liveCall)}
    </div>
  </li>`;
}

function renderLiveCalls({ liveCalls }) {
  return html`<section id="live-calls">
    <h2>Live calls</h2>
    ${
      liveCalls.length > 0
        ? html`<ul>
            ${liveCalls.map(renderLiveCall)}
          </ul>`
        : html`<p>Tap Call in the app, then play the contact from here.</p>`
    }
  </section>`;
}

function renderClock({ time }) {
  const options = { in: tz(DEMO_TIME_ZONE) };
  const buttons = Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) =>
    renderRequestButton(label, { method: 'POST', path: '/clock/advance', body: { durationMs } }),
  );
  return html`<section id="clock">
    <h2>Server clock</h2>
    <strong class="time">${format(time, 'h:mm a', options)}</strong>
    <p>${format(time, 'EEEE, MMMM d, yyyy', options)} in Chicago</p>
    <div class="buttons">
      ${buttons} ${renderRequestButton('Reset', { method: 'DELETE', path: '/clock' })}
    </div>
  </section>`;
}

function renderEmails({ emails }) {
  const items = emails.map(
    ({ to, subject, text }) =>
      html`<details>
        <summary><strong>${subject}</strong> <span>${to}</span></summary>
        <pre>${text}</pre>
      </details>`,
  );
  return html`<section id="emails">
    <h2>Emails</h2>
    ${items.length > 0 ? items : html`<p>Every email that the server sends lands here.</p>`}
  </section>`;
}

function renderSampleFile() {
  return html`<section id="sample-file">
    <h2>Try the import</h2>
    <p>An export of 25 donors. Two rows have no usable phone number, so you can see the errors too.</p>
    <div class="buttons"><a href="/dev/samples/donors.csv" download>Download donors.csv</a></div>
  </section>`;
}

/** Returns the /dev page for the result of `getPageState`. The `html` tag escapes every interpolated string. */
export function renderPage(state) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Pledgeline dev server</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/page/styles.css" />
        <script type="module" src="/dev/page/browser.js"></script>
      </head>
      <body>
        <header>
          <h1>Pledgeline <span class="chip">Dev server</span></h1>
          <p>No real email, call or text leaves this server. They all show up here.</p>
        </header>
        <p id="error" role="alert" hidden></p>
        <main>
          ${renderCodes(state)} ${renderLogins(state)} ${renderNextCall(state)} ${renderLiveCalls(state)}
          ${renderTexts(state)} ${renderClock(state)} ${renderPushes(state)} ${renderCrms(state)}
          ${renderEmails(state)} ${renderSampleFile()}
        </main>
      </body>
    </html>`;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  width: 380px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 56px;
  padding: 0 8px 0 16px;
}

header div {
  display: grid;
  flex: 1;
  font-size: 15px;
}

header span {
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A popup is at most 600px high. The fields scroll, and the header and the main button stay in view. */
form {
  display: flex;
  flex-direction: column;
  max-height: 544px;
}

footer {
  padding: 12px 16px;
  border-top: 1px solid var(--border);
}

h1 {
  font-size: 19px;
  line-height: 24px;
}

.content {
  display: grid;
  gap: 10px 8px;
  padding: 2px 16px 14px;
  overflow-y: auto;
}

.grid {
  grid-template-columns: repeat(6, 1fr);
}

.grid > * {
  grid-column: span 3;
}

.grid .wide {
  grid-column: 1 / -1;
}

.grid .ask {
  grid-column: span 2;
}

.grid .notes {
  grid-column: span 4;
}

.hero {
  display: grid;
  gap: 6px;
  padding: 18px;
  border-radius: 20px;
  background: var(--gradient);
  color: var(--on-primary);
}

label {
  display: grid;
  gap: 4px;
}

label span {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
}

input,
textarea {
  width: 100%;
  padding: 8px 11px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: none;
  text-overflow: ellipsis;
}

.name {
  font-weight: 600;
}

.code {
  font-size: 17px;
  font-weight: 600;
  letter-spacing: 2px;
  text-transform: uppercase;
}

.ask input {
  height: 58px;
  font-size: 19px;
  font-weight: 700;
}

:is(input, textarea):focus {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
}

:is(input, textarea)[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  margin-top: 4px;
  color: var(--danger);
  font-size: 12px;
  line-height: 16px;
}

.notices:empty {
  display: none;
}

.notices.inset {
  padding: 0 16px 8px;
}

.notice {
  display: grid;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--tint);
  font-size: 13px;
  line-height: 18px;
}

.notice strong {
  color: var(--tone);
}

button {
  border: 0;
  border-radius: 14px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:hover:enabled {
  filter: brightness(1.08);
}

button:active:enabled {
  opacity: 0.8;
}

button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button:disabled,
[aria-busy] .primary {
  opacity: 0.45;
  cursor: default;
}

.primary {
  width: 100%;
  height: 44px;
  background: var(--gradient);
  color: var(--on-primary);
  font-size: 15px;
}

.destructive {
  background: var(--destructive);
}

.plain {
  height: 36px;
  padding: 0 8px;
}

.add-phone {
  align-self: start;
  height: 38px;
  margin-top: 20px;
  border-radius: 12px;
  background: var(--accent-tint);
}

/* After an even number of phones, the button is alone in its row. */
.add-phone:nth-child(odd) {
  justify-self: start;
  height: 24px;
  margin: -4px 0;
  padding: 0;
  background: none;
  font-size: 13px;
}

.state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 20px 16px;
  text-align: center;
}

.state p {
  max-width: 290px;
  margin-bottom: 12px;
  color: var(--text-secondary);
}

.state svg {
  width: 64px;
  height: 64px;
  margin-bottom: 6px;
  padding: 16px;
  border-radius: 20px;
  background: var(--tint);
  fill: none;
  stroke: var(--tone);
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

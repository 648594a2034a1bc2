:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #1f2937;
  --text-secondary: #5b6275;
  --accent: #4c51bf;
  --tint: color-mix(in srgb, var(--accent) 13%, transparent);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0e17;
    --surface: #1a1625;
    --border: #2d2640;
    --text: #ffffff;
    --text-secondary: #a5a3b8;
    --accent: #a29bfe;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 960px;
  margin: 0 auto;
  padding: 24px 16px 40px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 12px;
  margin-top: 20px;
}

section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 24px;
}

h2 {
  margin-bottom: 4px;
  font-size: 17px;
}

p,
summary span {
  color: var(--text-secondary);
}

li {
  list-style: none;
}

code {
  color: var(--text);
  font-weight: 700;
  white-space: nowrap;
}

#codes {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: 20px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: linear-gradient(135deg, #5563d6, #764ba2);
}

#codes * {
  color: #ffffff;
}

#codes h2 {
  font-size: 13px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

#codes li + li {
  margin-top: 8px;
  font-size: 13px;
}

#codes li:first-child .code {
  display: block;
  font-size: 40px;
  line-height: 1.2;
  letter-spacing: 0.12em;
}

.code,
.selectable {
  user-select: all;
}

.code,
.time {
  font-variant-numeric: tabular-nums;
}

.time {
  font-size: 30px;
}

.chip {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font-size: 12px;
  font-weight: 700;
  text-transform: capitalize;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.row,
details {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

.row .buttons {
  margin-top: 0;
}

button,
a {
  min-height: 44px;
  padding: 12px;
  border: 0;
  border-radius: 14px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.7;
}

button[aria-pressed='true'] {
  background: #5563d6;
  color: #ffffff;
}

button.answer {
  background: #047857;
  color: #ffffff;
}

button.end,
#error {
  background: #dc2626;
  color: #ffffff;
}

#error {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
}

summary {
  min-height: 44px;
  cursor: pointer;
}

summary span {
  display: block;
  font-size: 13px;
}

pre {
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  font: inherit;
  white-space: pre-wrap;
}

const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** With E2E_APP_URL and E2E_API_URL, the tests use a running `npm run dev` instead of starting servers. */
const isServerExternal = Boolean(process.env.E2E_APP_URL);
const APP_URL = process.env.E2E_APP_URL ?? 'http://localhost:8931';
const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:3931';

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

module.exports = { API_URL, APP_URL, findChromium, isServerExternal };

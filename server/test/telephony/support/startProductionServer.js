import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.js';

const MAIN_PATH = fileURLToPath(new URL('../../../src/main.js', import.meta.url));

export function createServerEnvironment({ databaseUrl, asterisk, environment, port = 3000 }) {
  return {
    ...asterisk?.environment,
    ...environment,
    // The server looks for ffmpeg in it.
    PATH: process.env.PATH,
    VOICEMAIL_BASE_URL: `http://127.0.0.1:${port}`,
    DATABASE_URL: databaseUrl,
    // Required, but these tests send no email.
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'hello@example.com',
    PORT: String(port),
  };
}

/** Runs src/main.js. Returns `{ url, logLines, kill }`; `kill(signal)` resolves to the exit code. */
export async function startProductionServer(options) {
  const environment = createServerEnvironment(options);
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logLines = [];
  createInterface({ input: child.stdout }).on('line', (line) => logLines.push(line));

  await waitUntil('the server is listening', () => {
    if (child.exitCode !== null) throw new Error(`src/main.js exited with code ${child.exitCode}`);
    return logLines.some((line) => line.includes('server is listening'));
  });
  return {
    url: `http://127.0.0.1:${environment.PORT}`,
    logLines,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}

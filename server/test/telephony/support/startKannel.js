import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateToken } from '../../../src/utils/tokens.js';
import { waitUntil } from './waitUntil.js';

const TEMPLATE_URL = new URL('../../../../deploy/kannel/kannel.conf.template', import.meta.url);
const SMSBOX_PORT = 13001;
const SENDSMS_PORT = 13013;
const ERROR_LOG_LEVEL = '4';

function isPortOpen(port) {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

/** Runs Kannel with the shipped configuration. Returns `{ environment, stop }`; `environment` is the server's. */
export async function startKannel({ smppPort, serverPort }) {
  const directory = await mkdtemp(join(tmpdir(), 'pledgeline-kannel-'));
  const environment = {
    KANNEL_URL: `http://127.0.0.1:${SENDSMS_PORT}`,
    KANNEL_PASSWORD: generateToken(),
    KANNEL_CALLBACK_URL: `http://127.0.0.1:${serverPort}`,
    KANNEL_CALLBACK_PASSWORD: generateToken(),
  };
  const variables = {
    ...environment,
    KANNEL_ADMIN_PASSWORD: generateToken(),
    KANNEL_SPOOL_DIRECTORY: directory,
    SMPP_HOST: '127.0.0.1',
    SMPP_PORT: smppPort,
    SMPP_USERNAME: 'pledgeline',
    SMPP_PASSWORD: 'carrier',
    KANNEL_CALLBACK_HOST: `127.0.0.1:${serverPort}`,
  };
  const configPath = join(directory, 'kannel.conf');
  const template = await readFile(TEMPLATE_URL, 'utf8');
  await writeFile(
    configPath,
    template.replace(/\$\{(\w+)\}/g, (match, name) => variables[name]),
  );
  for (const name of ['store', 'receipts']) await mkdir(join(directory, name));

  const children = [];
  for (const [command, port] of [
    ['bearerbox', SMSBOX_PORT],
    ['smsbox', SENDSMS_PORT],
  ]) {
    const child = spawn(command, ['-v', ERROR_LOG_LEVEL, configPath], { stdio: 'inherit' });
    children.unshift({ child, exitPromise: once(child, 'exit') });
    await waitUntil(`${command} listens on port ${port}`, () => isPortOpen(port));
  }

  async function stop() {
    for (const { child, exitPromise } of children) {
      child.kill('SIGKILL');
      await exitPromise;
    }
    await rm(directory, { recursive: true });
  }

  return { environment, stop };
}

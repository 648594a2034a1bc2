import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createAriClient } from '../../../src/adapters/asterisk/ariClient.js';
import { generateDigitSounds } from './audio.js';
import { waitUntil } from './waitUntil.js';

const DEPLOY_DIRECTORY = fileURLToPath(new URL('../../../../deploy/asterisk', import.meta.url));
const CHROOT_DIRECTORY = process.env.ASTERISK_ROOT;
const UNPRIVILEGED_USER = '65534:65534';
const TEST_LANGUAGE = 'tones';
const PROXY_HOST = '127.0.0.1:8443';

/** Copies deploy/asterisk to `outputDirectory`, filling in the templates as `envsubst` does. */
async function writeShippedConfiguration(outputDirectory, variables) {
  const fileNames = (await readdir(DEPLOY_DIRECTORY)).filter((name) => name.includes('.conf'));
  for (const fileName of [...fileNames, 'nginx/pledgeline-sip.conf']) {
    const text = await readFile(path.join(DEPLOY_DIRECTORY, fileName), 'utf8');
    await writeFile(
      path.join(outputDirectory, path.basename(fileName, '.template')),
      fileName.endsWith('.template') ? text.replace(/\$\{(\w+)\}/g, (_, name) => variables[name]) : text,
    );
  }
}

/** Writes what an operator's system provides. `innerDirectory` is `outputDirectory` as seen in the chroot. */
async function writeSystemConfiguration(outputDirectory, innerDirectory) {
  const directoryLines = ['etc', 'db', 'run', 'log', 'cache'].map(
    (name) => `ast${name}dir = ${innerDirectory}`,
  );
  const files = {
    'asterisk.conf': ['[directories]', ...directoryLines, '[options]', `defaultlanguage = ${TEST_LANGUAGE}`],
    'rtp.local.conf': ['[ice_host_candidates]', '10.203.0.1 => 127.0.0.1'],
    'nginx.conf': [
      `daemon off; master_process off; pid ${innerDirectory}/nginx.pid; error_log stderr; events {}`,
      'http { access_log off;',
      ...['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
        (name) => `${name}_temp_path ${innerDirectory};`,
      ),
      `server { listen ${PROXY_HOST} ssl; ssl_certificate proxy.crt; ssl_certificate_key proxy.key;`,
      'include pledgeline-sip.conf; } }',
    ],
  };
  for (const [fileName, lines] of Object.entries(files)) {
    await writeFile(path.join(outputDirectory, fileName), `${lines.join('\n')}\n`);
  }
  const certificateArguments =
    'req -x509 -nodes -newkey ec -pkeyopt ec_paramgen_curve:P-256 -subj /CN=localhost -keyout proxy.key -out proxy.crt';
  execFileSync('openssl', certificateArguments.split(' '), { cwd: outputDirectory, stdio: 'pipe' });
  execFileSync('chown', ['-R', UNPRIVILEGED_USER, outputDirectory]);
}

/** Asterisk takes every other sound from its English set. */
async function writeDigitSounds() {
  const outputDirectory = path.join(CHROOT_DIRECTORY, 'usr/share/asterisk/sounds', TEST_LANGUAGE, 'digits');
  await mkdir(outputDirectory, { recursive: true });
  for (const [digit, sound] of generateDigitSounds()) {
    // Concurrent runs share the chroot, so each file is replaced atomically.
    const temporaryPath = path.join(outputDirectory, randomUUID());
    await writeFile(temporaryPath, sound);
    await rename(temporaryPath, path.join(outputDirectory, `${digit}.ulaw`));
  }
}

/** Returns a function that kills the process. Its output is shown if ASTERISK_LOG is set. */
function spawnInChroot(...command) {
  const output = process.env.ASTERISK_LOG ? 'inherit' : 'ignore';
  const child = spawn('chroot', [`--userspec=${UNPRIVILEGED_USER}`, CHROOT_DIRECTORY, ...command], {
    stdio: ['ignore', output, output],
  });
  const exitPromise = once(child, 'exit');
  const killProcess = () => child.kill('SIGKILL');
  process.once('exit', killProcess);
  return async () => {
    process.off('exit', killProcess);
    killProcess();
    await exitPromise;
  };
}

/** Starts Asterisk and its TLS proxy with the shipped configuration. `environment` configures the server for it. */
export async function startAsterisk(trunk) {
  const directory = await mkdtemp(path.join(CHROOT_DIRECTORY, 'tmp/pledgeline-'));
  const innerDirectory = `/${path.relative(CHROOT_DIRECTORY, directory)}`;
  const environment = {
    ASTERISK_ARI_URL: 'http://127.0.0.1:8088/ari',
    ASTERISK_ARI_PASSWORD: randomUUID(),
    ASTERISK_SIP_URL: `wss://${PROXY_HOST}/ws`,
    ASTERISK_CALLER_ID: '+17735550100',
  };
  const ari = createAriClient({
    ariUrl: environment.ASTERISK_ARI_URL,
    ariUsername: 'pledgeline',
    ariPassword: environment.ASTERISK_ARI_PASSWORD,
  });
  await writeShippedConfiguration(directory, {
    ...environment,
    TRUNK_HOST: trunk.host,
    TRUNK_USERNAME: trunk.username,
    TRUNK_PASSWORD: trunk.password,
  });
  await writeSystemConfiguration(directory, innerDirectory);
  await writeDigitSounds();

  const killProxy = spawnInChroot('nginx', '-e', 'stderr', '-c', `${innerDirectory}/nginx.conf`);
  let killAsterisk;

  async function startProcess() {
    killAsterisk = spawnInChroot('asterisk', '-f', '-n', '-C', `${innerDirectory}/asterisk.conf`);
    await waitUntil('Asterisk has started (set ASTERISK_LOG=1 for its output)', () =>
      ari.request('GET', '/endpoints/PJSIP/trunk').catch(() => null),
    );
  }

  await startProcess();
  return {
    ari,
    environment,
    readLog: () => readFile(path.join(directory, 'messages.log'), 'utf8'),

    async getProxyStatus(urlPath) {
      const ca = await readFile(path.join(directory, 'proxy.crt'));
      const request = get(`https://${PROXY_HOST}${urlPath}`, { ca, servername: 'localhost' });
      const [response] = await once(request, 'response');
      return response.resume().statusCode;
    },

    /** Returns the names of all channels, bridges and per-call credentials. */
    async listResources() {
      const lists = await Promise.all(
        ['/channels', '/bridges', '/endpoints'].map((name) => ari.request('GET', name)),
      );
      return lists
        .flat()
        .map(({ name, resource }) => name ?? resource)
        .filter((name) => name !== 'trunk');
    },
    async restart() {
      await killAsterisk();
      await startProcess();
    },
    async stop() {
      await Promise.all([killAsterisk(), killProxy()]);
      await rm(directory, { recursive: true });
    },
  };
}

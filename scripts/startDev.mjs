import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const HEALTH_POLL_INTERVAL_MS = 200;

const resolvePath = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const isLan = process.argv.includes('--lan');
const port = process.env.PORT ?? '3000';
const childProcesses = [];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? exitWithMessage('--lan needs a network connection with an IPv4 address.');
}

function stopChildProcesses() {
  for (const childProcess of childProcesses) childProcess.kill();
}

/** When one process exits, the other is stopped. */
function startNodeProcess(args, options) {
  const childProcess = spawn(process.execPath, args, { stdio: 'inherit', ...options });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildProcesses();
  });
  childProcesses.push(childProcess);
  return childProcess;
}

/** Returns false if `serverProcess` exits before it answers. */
async function waitUntilHealthy(serverProcess) {
  while (serverProcess.exitCode === null && serverProcess.signalCode === null) {
    const response = await fetch(`http://127.0.0.1:${port}/health`).catch(() => null);
    if (response?.ok) return true;
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return false;
}

if (!existsSync(resolvePath('server/node_modules'))) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildProcesses);

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${isLan ? findLanAddress() : '127.0.0.1'}:${port}`;
const serverProcess = startNodeProcess(['dev/main.js', ...(isLan ? ['--lan'] : [])], {
  cwd: resolvePath('server'),
  stdio: ['ignore', 'inherit', 'inherit'],
});

if (await waitUntilHealthy(serverProcess)) {
  console.log('App in a browser: http://localhost:8081\n');
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  startNodeProcess([expoCliPath, 'start', isLan ? '--lan' : '--localhost'], {
    cwd: resolvePath('dev'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { findChromium } from '../support/environment.js';

const CHROMIUM_ARGUMENTS = [
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  // The test proxy's certificate is self-signed.
  '--ignore-certificate-errors',
];

async function bundlePhonePage() {
  const entryPath = fileURLToPath(new URL('phonePage.js', import.meta.url));
  const { outputFiles } = await build({ entryPoints: [entryPath], bundle: true, write: false });
  return outputFiles[0].text;
}

/** Starts Chromium. Each phone is a page that runs the app's SIP module. */
export async function launchPhones() {
  const script = await bundlePhonePage();
  // A permission requires a secure context, and loopback is one.
  const pageServer = createServer((request, response) => response.end('<!doctype html>'));
  await once(pageServer.listen(0, '127.0.0.1'), 'listening');
  const browserServer = await chromium.launchServer({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
    host: '127.0.0.1',
  });
  const browser = await chromium.connect(browserServer.wsEndpoint());

  async function openPhone() {
    // Without the permission, Chromium gathers ICE candidates only on a default route, and there is none.
    const page = await browser.newPage({ permissions: ['microphone'] });
    await page.goto(`http://127.0.0.1:${pageServer.address().port}`);
    await page.addScriptTag({ content: script });
    const callMethod = (...args) =>
      page.evaluate(([name, ...values]) => globalThis.phone[name](...values), args);
    return {
      /** Transmits the tone `toneName`. Without one, it connects as the app's listener does. */
      connect: (audio, toneName) => callMethod('connect', audio, toneName),
      disconnect: () => callMethod('disconnect'),
      setMuted: (isMuted) => callMethod('setMuted', isMuted),
      listTones: () => callMethod('listTones'),
      getState: () => callMethod('getState'),
      close: () => page.context().close(),
    };
  }

  return {
    openPhone,
    /** Kills Chromium, so that no phone sends a BYE or closes its media. */
    async kill() {
      await browserServer.kill();
      pageServer.close();
    },
  };
}

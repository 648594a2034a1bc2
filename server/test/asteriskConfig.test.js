import { expect, it } from 'vitest';
import { readConfig } from '../src/config.js';

const BASE_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/pledgeline',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
};
const ASTERISK_VARIABLES = {
  ASTERISK_ARI_URL: 'http://127.0.0.1:8088/ari',
  ASTERISK_ARI_PASSWORD: 'a password of 24 letters',
  ASTERISK_SIP_URL: 'wss://sip.example.com/ws',
  ASTERISK_CALLER_ID: '+13125550100',
};

const readSettings = (variables) => readConfig({ ...BASE_VARIABLES, ...variables }).asterisk;

it('has no Asterisk settings by default', () => {
  expect(readSettings({})).toBeUndefined();
});

it('defaults to no ICE server', () => {
  expect(readSettings(ASTERISK_VARIABLES).iceServers).toEqual([]);
});

it('parses the ICE servers', () => {
  const iceServers = [{ urls: 'turn:turn.example.com', username: 'app', credential: 'secret' }];

  const settings = readSettings({ ...ASTERISK_VARIABLES, ASTERISK_ICE_SERVERS: JSON.stringify(iceServers) });

  expect(settings.iceServers).toEqual(iceServers);
});

it('names the variables that a partial configuration lacks', () => {
  expect(() => readSettings({ ASTERISK_ARI_URL: ASTERISK_VARIABLES.ASTERISK_ARI_URL })).toThrow(
    'ASTERISK_ARI_PASSWORD is not set; ASTERISK_SIP_URL is not set; ASTERISK_CALLER_ID is not set',
  );
});

it.each([
  ['ASTERISK_ARI_URL', 'http://127.0.0.1:8088'],
  ['ASTERISK_ARI_PASSWORD', 'short'],
  ['ASTERISK_SIP_URL', 'https://sip.example.com/ws'],
  ['ASTERISK_CALLER_ID', '312-555-0100'],
  ['ASTERISK_ICE_SERVERS', 'stun:stun.example.com'],
  ['ASTERISK_ICE_SERVERS', '[{"url":"stun:stun.example.com"}]'],
])('names %s if it is %s', (name, value) => {
  expect(() => readSettings({ ...ASTERISK_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

import { expect, it } from 'vitest';
import { detectKeyword } from '../../src/modules/texts/keywords.js';

it.each([
  'STOP',
  'stop.',
  ' Stop!!! ',
  'STOPALL',
  'stop all',
  'Quit',
  'END',
  'revoke',
  'OPT OUT',
  'opt-out',
  '"Cancel"',
  'Unsubscribe 🙏',
  'ＳＴＯＰ',
  'Please stop',
  'stop texting me',
  'Remove me',
  'Please take me off your list',
  'Don’t text me again',
  'Wrong number. Stop.',
  'do not contact me',
])('opts out on %j', (body) => {
  expect(detectKeyword(body)).toBe('stop');
});

it.each([
  'Help me stop that bill',
  "I'll stop by on Monday",
  'Can we cancel lunch?',
  "Don't call me before noon",
  "Don't call now",
  "Don't stop texting me!",
  "Don't take me off your list",
  'When does the quarter end',
  'I can start Monday',
  '',
])('finds no keyword in %j', (body) => {
  expect(detectKeyword(body)).toBeNull();
});

it.each([
  ['START', 'start'],
  ['unstop.', 'start'],
  ['Help?', 'help'],
])('reads %j as %s', (body, keyword) => {
  expect(detectKeyword(body)).toBe(keyword);
});

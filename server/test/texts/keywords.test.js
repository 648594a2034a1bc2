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
  'STOP, wrong number',
  'Not interested - stop',
  'stop wrong number',
  'Stop these texts',
  'stop sending messages',
  'Stop texting and calling me',
  "I'd like to unsubscribe",
  'Opt out. I moved away',
  'STOP2END',
  'Remove',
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
  "Don't call, text me",
  "Don't stop the texts",
  'Sure, stop by at noon',
  'Will you stop the calls from scammers?',
  'I want to opt out of the dinner',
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

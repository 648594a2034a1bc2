import { parseAskCents, parseServerUrl } from '../popup/formValues';

it.each([
  [' calls.example.com ', 'https://calls.example.com'],
  ['https://example.com/api/', 'https://example.com/api'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://calls.example.com', null],
  ['https://*.example.com', null],
  ['', null],
])('parseServerUrl converts %j to %j', (address, expectedUrl) => {
  expect(parseServerUrl(address)).toBe(expectedUrl);
});

it.each([
  ['$2,500', 250_000],
  ['19.9', 1990],
  [' ', null],
  ['2,50', NaN],
  ['a lot', NaN],
])('parseAskCents converts %j to %d', (text, expectedCents) => {
  expect(parseAskCents(text)).toBe(expectedCents);
});

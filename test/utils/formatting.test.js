import { formatCountdown, formatDay, formatLocalTime, isWithinCallingHours } from '../../src/utils/dates';
import { formatMoney, parseAmount, validateAmount } from '../../src/utils/money';
import { formatPhone, parsePhone } from '../../src/utils/phones';

const CHICAGO = 'America/Chicago';
const NEW_YORK = 'America/New_York';

it.each([
  ['250', 25_000],
  ['$1,000', 100_000],
  ['1,000.5', 100_050],
  ['12,50', 1250],
  ['19.99', 1999],
  ['', null],
  ['1.000', NaN],
  ['1,00,0', NaN],
  ['-5', NaN],
  ['.', NaN],
])('parses the amount "%s" as %p', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

it.each([
  ['0', 'Enter an amount greater than $0.'],
  ['100,000', undefined],
  ['100,000.01', 'The most you can enter is $100,000.'],
])('validates the amount "%s"', (text, expectedMessage) => {
  expect(validateAmount(text)).toBe(expectedMessage);
});

it.each([
  [123_456_700, '$1,234,567'],
  [1005, '$10.05'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

it.each([
  [{ e164: '+13125550142', extension: '12' }, '(312) 555-0142 ext. 12'],
  [{ e164: '+442079460958' }, '+44 20 7946 0958'],
])('formats %j as %s', (phone, expectedText) => {
  expect(formatPhone(phone, 'US')).toBe(expectedText);
});

it('rejects a number without an area code', () => {
  expect(parsePhone('555-0142', 'US')).toBeNull();
});

it("names the day in the campaign's time zone", () => {
  const now = new Date('2031-06-12T04:30:00Z');

  expect(formatDay('2031-06-12T05:30:00Z', CHICAGO, now)).toBe('Tomorrow');
});

it('rounds a countdown up to whole minutes', () => {
  expect(formatCountdown('2031-06-11T19:11:30Z', CHICAGO, new Date('2031-06-11T19:00:00Z'))).toBe(
    'in 12 min',
  );
});

it('shows the local time of a split area code as a range', () => {
  expect(formatLocalTime(new Date('2031-06-11T20:48:00Z'), [NEW_YORK, CHICAGO])).toBe('3:48–4:48 PM');
});

it.each([
  ['2031-06-11T12:59:00Z', false],
  ['2031-06-11T13:00:00Z', true],
  ['2031-06-12T00:59:00Z', true],
  ['2031-06-12T01:00:00Z', false],
])('at %s, calling hours in both Central and Eastern time are %s', (time, isExpected) => {
  expect(isWithinCallingHours(new Date(time), [NEW_YORK, CHICAGO])).toBe(isExpected);
});

import { measureText, simplifyPunctuation } from '../../src/utils/textComposition';
import { getFollowUpBody } from '../../src/utils/texts';

const THREAD = { mergeValues: { first_name: 'Miriam' }, optOutFooter: null };

it('counts the filled-in text with its opt-out line', () => {
  const { summary } = measureText('Hi {first_name}', { ...THREAD, optOutFooter: 'Reply STOP to opt out' });
  expect(summary).toBe('31 characters · 1 segment');
});

it('reports the character that forces Unicode', () => {
  expect(measureText(`It’s ${'a'.repeat(70)}`, THREAD)).toMatchObject({
    summary: '75 characters · 2 segments',
    unicodeCharacter: '’',
  });
});

it('returns to GSM-7 with plain punctuation', () => {
  expect(measureText(simplifyPunctuation('“It’s” — fine…'), THREAD).unicodeCharacter).toBeUndefined();
});

it('refuses the eleventh segment', () => {
  expect(measureText('a'.repeat(1530), THREAD).problem).toBeNull();
  expect(measureText('a'.repeat(1531), THREAD).problem).toMatch(/Too long/);
});

it.each([
  [{ outcome: 'pledged' }, 'https://example.com', 'Give at https://example.com'],
  [{ outcome: 'pledged', isPaid: true }, 'https://example.com', 'Thanks'],
  [{ outcome: 'pledged' }, null, 'Thanks'],
  [{ outcome: 'refused' }, null, undefined],
])('follows %j, with the link %s, by %s', (values, donationUrl, expectedBody) => {
  const templates = ['Thanks', 'Give at {donate_link}'].map((body) => ({ purpose: 'thanks', body }));
  expect(getFollowUpBody(templates, values, { donate_link: donationUrl })).toBe(expectedBody);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/constants.js';
import { parseAmount } from '../../src/modules/imports/cells/parseAmount.js';
import { parsePhoneCell } from '../../src/modules/imports/cells/parsePhoneCell.js';
import { parsePhone } from '../../src/utils/phoneNumbers.js';

fc.configureGlobal({ seed: 20_310_611, numRuns: 1000 });

const createTextArbitrary = (characters) =>
  fc.string({ unit: fc.constantFrom(...characters), maxLength: 30 });

describe('parsePhoneCell', () => {
  const FORMATS = [
    '(A) 555-L',
    '1-A-555-L',
    'A.555.L',
    'A555L',
    '+1 A 555 L',
    '+1 (A) 555–L',
    'A\u00A0555\u00A0L',
  ];
  const phoneArbitrary = fc
    .tuple(
      fc.integer({ min: 200, max: 999 }),
      fc.integer({ min: 100, max: 199 }),
      fc.constantFrom(...FORMATS),
    )
    .map(([areaCode, line, format]) => ({
      text: format.replace('A', areaCode).replace('L', `0${line}`),
      e164: `+1${areaCode}5550${line}`,
    }));

  it('reads any spelling of a US number', () => {
    fc.assert(
      fc.property(phoneArbitrary, ({ text, e164 }) => {
        expect(parsePhoneCell(text, 'US')).toMatchObject([{ e164, extension: null }]);
      }),
    );
  });

  it('agrees with parsePhone on any ten digits', () => {
    const textArbitrary = fc.stringMatching(/^(\+1 ?|1-?)?(\(\d{3}\) ?|\d{3}[ .-]?)\d{3}[ .-]?\d{4}$/);
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(parsePhoneCell(text, 'US')[0].e164).toBe(parsePhone(text, 'US')?.e164);
      }),
    );
  });

  it('keeps an extension', () => {
    const prefixArbitrary = fc.constantFrom(' x', 'x', ' ext. ', ', ext ', ' extension ');
    fc.assert(
      fc.property(
        phoneArbitrary,
        prefixArbitrary,
        fc.integer({ min: 1, max: 99_999 }),
        (phone, prefix, extension) => {
          expect(parsePhoneCell(phone.text + prefix + extension, 'US')).toMatchObject([
            { e164: phone.e164, extension: String(extension) },
          ]);
        },
      ),
    );
  });

  it('reads every number of a list, in order', () => {
    const separatorArbitrary = fc.constantFrom(';', ', ', ',', '/', ' ::: ', '\n', ' or ');
    fc.assert(
      fc.property(
        fc.array(phoneArbitrary, { minLength: 2, maxLength: 4 }),
        separatorArbitrary,
        (phones, separator) => {
          const results = parsePhoneCell(phones.map((phone) => phone.text).join(separator), 'US');
          expect(results.map((result) => result.e164)).toEqual(phones.map((phone) => phone.e164));
        },
      ),
    );
  });

  it('never accepts a number that a spreadsheet rounded', () => {
    fc.assert(
      fc.property(phoneArbitrary, fc.integer({ min: 0, max: 8 }), ({ e164 }, digitCount) => {
        const text = Number(e164.slice(2)).toExponential(digitCount).toUpperCase();
        expect(parsePhoneCell(text, 'US')).toMatchObject([{ errorCode: 'phone_rounded' }]);
      }),
    );
  });

  it('returns an E.164 number or an error code for any text', () => {
    fc.assert(
      fc.property(createTextArbitrary('0123456789012345 ()+-.,/xE#'), (text) => {
        for (const result of parsePhoneCell(text, 'US')) {
          expect(result.e164 ?? result.errorCode).toMatch(/^(\+\d{5,18}|phone_\w+)$/);
        }
      }),
    );
  });
});

describe('parseAmount', () => {
  const centsArbitrary = fc.integer({ min: 1, max: LIMITS.maxAmountCents });
  const formatCents = (cents, locale) => (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });

  it('reads an amount in any of the common locales', () => {
    const localeArbitrary = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH');
    fc.assert(
      fc.property(
        centsArbitrary,
        localeArbitrary,
        fc.constantFrom('', '$', 'USD '),
        (cents, locale, prefix) => {
          expect(parseAmount(prefix + formatCents(cents, locale))).toEqual({ cents });
        },
      ),
    );
  });

  it('reads k as thousands', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), (tenDollarCount) => {
        expect(parseAmount(`${tenDollarCount / 100}k`)).toEqual({ cents: tenDollarCount * 1000 });
      }),
    );
  });

  it('never guesses whether a point before three digits groups them', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 999_999 }), (dollars) => {
        expect(parseAmount(dollars.toLocaleString('de-DE'))).toEqual({ errorCode: 'ask_ambiguous' });
      }),
    );
  });

  it('returns whole cents within the limit or an error code for any text', () => {
    fc.assert(
      fc.property(createTextArbitrary('0123456789.,$k -'), (text) => {
        const { cents, errorCode } = parseAmount(text);
        const isValidAmount = Number.isInteger(cents) && cents >= 0 && cents <= LIMITS.maxAmountCents;
        expect(isValidAmount).toBe(errorCode === undefined);
      }),
    );
  });
});

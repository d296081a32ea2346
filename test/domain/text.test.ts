import * as fc from 'fast-check';

import { countCodePoints, getFirstLine, isBlank, normalizeText, sanitizeText } from '@/domain/text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('é😀')).toBe(2);
});

it.each(['', ' \n\t', '\u00a0\u3000', '\u0085\u001c', '\0 \ud800'])(
  'treats %j as blank',
  (text) => {
    expect(isBlank(text)).toBe(true);
  },
);

it('does not trim text that is not blank', () => {
  expect(normalizeText(' a\n')).toBe(' a\n');
});

it('takes the first line that has text', () => {
  expect(getFirstLine('\n first\r\nsecond')).toBe('first');
});

describe('sanitizeText', () => {
  it('leaves well-formed text without NUL unchanged', () => {
    const textArbitrary = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
    const property = fc.property(textArbitrary, (text) => {
      expect(sanitizeText(text)).toBe(text);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns text that UTF-8 can encode and that has no NUL', () => {
    const unit = fc.constantFrom('a', '\0', '\ud83d', '\ude00');
    const property = fc.property(fc.string({ unit }), (text) => {
      const sanitized = sanitizeText(text);

      expect(Buffer.from(sanitized).toString()).toBe(sanitized);
      expect(sanitized).not.toContain('\0');
    });

    fc.assert(property, { seed: 1 });
  });
});

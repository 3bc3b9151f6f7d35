import fc from 'fast-check';
import { normalizeTagName, validateTagName } from './tags';

describe('normalizeTagName', () => {
  it.each(['#Food', '#FOOD', '＃ｆｏｏｄ', ' food '])(
    'maps %j to "food"',
    text => {
      expect(normalizeTagName(text)).toBe('food');
    },
  );

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const name = normalizeTagName(text);
        expect(normalizeTagName(name)).toBe(name);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('validateTagName', () => {
  it.each(['खाना', 'ข้าว', '식비', 'İzmir', 'میوه\u200Cها', 'a_1'])(
    'accepts %s',
    text => {
      expect(validateTagName(normalizeTagName(text))).toBeNull();
    },
  );

  it('names the character that is not allowed', () => {
    expect(validateTagName('7-eleven')).toEqual({
      reason: 'invalidCharacter',
      character: '-',
    });
  });

  it('counts code points, not UTF-16 units', () => {
    expect(validateTagName('𠮷'.repeat(20))).toBeNull();
  });

  it('rejects 21 characters', () => {
    expect(validateTagName('a'.repeat(21))).toEqual({ reason: 'tooLong' });
  });
});

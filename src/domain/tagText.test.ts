import {
  appendTagText,
  endsWithTagSeparator,
  extractNoteTags,
} from './tagText';

describe('appendTagText', () => {
  it.each([
    'food friends',
    '#food #friends',
    '#food#friends',
    'Food, Friends;',
    ' food\nfriends ',
    '＃food、＃friends',
  ])('reads %j as two tags', text => {
    expect(appendTagText([], text)).toEqual({
      tagNames: ['food', 'friends'],
      error: null,
    });
  });

  it('merges spellings of one tag', () => {
    expect(appendTagText([], '#Food #FOOD ＃ｆｏｏｄ').tagNames).toEqual([
      'food',
    ]);
  });

  it('keeps the position of a tag that is typed again', () => {
    expect(appendTagText(['a', 'b'], 'c a').tagNames).toEqual(['a', 'b', 'c']);
  });

  it.each(['खाना', 'ข้าว', '식비', 'İzmir'])('accepts %s', text => {
    expect(appendTagText([], text)).toEqual({
      tagNames: [text.toLowerCase()],
      error: null,
    });
  });

  it.each([
    ['#7-eleven', { reason: 'invalidCharacter', character: '-' }],
    ['a'.repeat(21), { reason: 'tooLong' }],
    ['a b c d e f g h i j k', { reason: 'tooMany' }],
  ])('rejects %s', (text, expectedError) => {
    expect(appendTagText([], text).error).toEqual(expectedError);
  });
});

describe('endsWithTagSeparator', () => {
  it.each(['food ', 'food,', '食費\u3000'])('is true for %j', text => {
    expect(endsWithTagSeparator(text)).toBe(true);
  });

  it.each(['식ㅂ', 'しょく、', 'chi fan', '#'])(
    'is false while %j is being composed',
    text => {
      expect(endsWithTagSeparator(text)).toBe(false);
    },
  );
});

describe('extractNoteTags', () => {
  it.each([
    ['Lunch #Food, with #friends!', ['food', 'friends']],
    ['#a#b (#c)', ['a', 'b', 'c']],
    ['점심＃식비', ['식비']],
    ['Invoice #1042', []],
    ['example.com/menu#drinks', []],
    ['#check-in fee', []],
    [`#${'a'.repeat(21)}`, []],
  ])('finds in "%s" the tags %j', (note, expectedNames) => {
    expect(extractNoteTags(note)).toEqual(expectedNames);
  });
});

import tokens from './designTokens.json';
import { getTagTint, getTint } from './tagColors';
import { THEMES } from './theme';

it.each([
  ['groceries', 0],
  ['coffee', 1],
  ['transport', 2],
  ['friends', 8],
  ['rent', 10],
])('gives #%s the colour at index %i', (tagName, expectedIndex) => {
  expect(getTagTint(THEMES.light, tagName)).toBe(
    tokens.tagColors[expectedIndex].light,
  );
});

it('resolves each tint name to the token with that id', () => {
  const tints = tokens.tagColors.map(({ id }) => getTint(THEMES.dark, id));

  expect(tints).toEqual(tokens.tagColors.map(({ dark }) => dark));
});

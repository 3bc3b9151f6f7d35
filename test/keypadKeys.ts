const KEY_NAMES = {
  '.': 'Decimal separator',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Multiply',
  '/': 'Divide',
};

/** Returns the English accessible names of the keys that type `text`. */
export function getKeyNames(text) {
  return Array.from(text, character => KEY_NAMES[character] ?? character);
}

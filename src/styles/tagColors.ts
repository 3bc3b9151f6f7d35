import { utf8ToBytes } from '@noble/hashes/utils.js';
import tokens from './designTokens.json';
import type { Theme } from './theme';

export type Tint = (typeof tokens.tagColors)[number]['light'];

/** The ids of `tagColors`, in its order. Reordering recolours every tag. */
const TINT_NAMES = [
  'green',
  'amber',
  'blue',
  'cyan',
  'indigo',
  'teal',
  'orange',
  'red',
  'pink',
  'lime',
  'violet',
  'magenta',
] as const;

export type TintName = (typeof TINT_NAMES)[number] | 'neutral';

/** Hashes the UTF-8 bytes of `tagName` with djb2. Null means untagged. */
export function getTagTintName(tagName: string | null): TintName {
  if (tagName === null) {
    return 'neutral';
  }
  const hash = utf8ToBytes(tagName).reduce(
    (value, byte) => (value * 33 + byte) % 2 ** 32,
    5381,
  );
  return TINT_NAMES[hash % TINT_NAMES.length];
}

export function getTint({ scheme, colors }: Theme, name: TintName): Tint {
  if (name === 'neutral') {
    return {
      background: colors.surfaceMuted,
      text: colors.onSurfaceVariant,
      fill: colors.controlBorder,
      gradientStart: colors.chartComparison,
    };
  }
  return tokens.tagColors[TINT_NAMES.indexOf(name)][scheme];
}

export function getTagTint(theme: Theme, tagName: string | null): Tint {
  return getTint(theme, getTagTintName(tagName));
}

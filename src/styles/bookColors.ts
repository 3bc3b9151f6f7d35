import { createContext } from 'react';
import tokens from './designTokens.json';

export type BookColor = (typeof tokens.bookColors)[number];

export const BOOK_COLORS: readonly BookColor[] = tokens.bookColors;
export const DEFAULT_BOOK_COLOR: BookColor = BOOK_COLORS[0];
export const { headerGradient } = tokens;

/** `Book.color` of the current book, which tints every header. */
export const BookColorContext = createContext(DEFAULT_BOOK_COLOR.base);

/** Returns the swatch whose base is `hex`, or the default swatch. */
export function getBookColor(hex: string): BookColor {
  const base = hex.toUpperCase();
  return BOOK_COLORS.find(color => color.base === base) ?? DEFAULT_BOOK_COLOR;
}

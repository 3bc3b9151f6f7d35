import tokens from './designTokens.json';

export const { fontFamily, motion, radius, size, spacing, typography } = tokens;

export type TextVariant = keyof typeof typography;

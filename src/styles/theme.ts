import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import tokens from './designTokens.json';

type Colors = typeof tokens.color.light;
export type ColorName = Exclude<keyof Colors, 'heatScale'>;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  cardShadow: ViewStyle;
  floatingShadow: ViewStyle;
}

function createShadow(shadow: typeof tokens.shadow.card): ViewStyle {
  const { color, opacity, offsetY, blurRadius } = shadow;
  const alpha = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return { boxShadow: `0px ${offsetY}px ${blurRadius}px ${color}${alpha}` };
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: tokens.color.light,
    cardShadow: createShadow(tokens.shadow.card),
    floatingShadow: createShadow(tokens.shadow.floating),
  },
  dark: {
    scheme: 'dark',
    colors: tokens.color.dark,
    cardShadow: {},
    floatingShadow: {},
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet per theme and returns a hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

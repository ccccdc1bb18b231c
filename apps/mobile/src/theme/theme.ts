import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { COLOURS, type Colours, type ColourScheme } from './tokens';

export interface Theme {
  scheme: ColourScheme;
  colours: Colours;
  /** The larger of the phone's font scale and the rider's preference. */
  textScale: number;
  /** The part of `textScale` that the system applies by itself. */
  systemFontScale: number;
  /** Rows that hold text side by side must stack. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colours: COLOURS.light,
  textScale: 1,
  systemFontScale: 1,
  isLargeText: false,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is created once for each colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colours: Colours) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColourScheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colours } = useTheme();
    return (stylesByScheme[scheme] ??= StyleSheet.create(defineStyles(colours)));
  };
}

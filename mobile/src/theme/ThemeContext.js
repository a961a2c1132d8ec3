import { createContext, useContext } from 'react';
import { darkColors, lightColors } from './colors.js';
import { radii, spacing } from './tokens.js';

const THEMES = {
  light: { isDark: false, colors: lightColors, spacing, radii },
  dark: { isDark: true, colors: darkColors, spacing, radii },
};
const ThemeContext = createContext(THEMES.light);
const stylesByTheme = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

/** Nest it with `scheme="dark"` for a surface that is dark in both themes. */
export function ThemeScope({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** `createStyles(theme)` runs once per theme, however many components use it. */
export function useStyles(createStyles) {
  const theme = useTheme();
  const stylesByFactory = stylesByTheme.get(theme);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(theme));
  return stylesByFactory.get(createStyles);
}

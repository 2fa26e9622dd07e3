import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(THEMES.light);

export const useTheme = (): Theme => use(ThemeContext);

/** Makes the hook of a `.styles.ts` file. Each theme's sheet is built once, when first used. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

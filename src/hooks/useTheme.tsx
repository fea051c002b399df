import { PALETTES, type PaletteId } from '@domain/looks';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themeFor, type Scheme, type Theme } from '@/theme';

export const ThemeContext = createContext(themeFor(PALETTES[0], 'light'));

export const useTheme = () => use(ThemeContext);

type ThemeProps = { palette: PaletteId; scheme: Scheme | 'system'; children: ReactNode };

export function ThemeProvider({ palette, scheme, children }: ThemeProps) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themeFor(palette, scheme === 'system' ? system : scheme)}>{children}</ThemeContext>
  );
}

/** Makes a child's colour the accent of everything inside. Without a colour, nothing changes. */
export function AccentProvider({ color, children }: { color: string | undefined; children: ReactNode }) {
  const theme = useTheme();
  return (
    <ThemeContext value={color ? themeFor(theme.palette, theme.scheme, color) : theme}>
      {children}
    </ThemeContext>
  );
}

/** Returns a hook whose style sheet is built once per theme and shared by every instance. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create<T>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

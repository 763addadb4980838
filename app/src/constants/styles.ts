import clsx from 'clsx';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/store/preferences';
import { themes, type Theme } from './theme';

// useColorScheme asks the browser at every render, and Chromium sends no event
// for a change that has already been read. Screens would keep the old theme.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState(colorScheme, true),
);

export function useTheme(): Theme {
  const system = useSystemScheme();
  const appearance = usePreferences((state) => state.appearance);
  const scheme = appearance === 'system' ? system : appearance;
  return scheme === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet once per theme, and returns the hook that picks one. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (theme: Theme) => Sheet,
) {
  const light = StyleSheet.create(build(themes.light) as Sheet & {});
  const dark = StyleSheet.create(build(themes.dark) as Sheet & {});
  return function useStyles(): Sheet {
    return useTheme().dark ? dark : light;
  };
}

const LARGE_TEXT = 1.25;

export const useLargeText = () => useWindowDimensions().fontScale > LARGE_TEXT;

/** A cell of a wrapping row: two to a line, or one when the system's text is large. */
export function useGridCell() {
  const flexBasis = useLargeText() ? '100%' : '40%';
  return { flexBasis, flexGrow: 1 } as const;
}

type Choice<Sheet> =
  (keyof Sheet & string) | { [Name in keyof Sheet]?: boolean };
type NameIn<One> = One extends string ? One : keyof One;

/** `pick(styles, 'chip', { chosen })` is the chip, plus `chosen` when true. */
export function pick<Sheet, Names extends Choice<Sheet>[]>(
  sheet: Sheet,
  ...names: Names
) {
  return clsx(names)
    .split(' ')
    .map((name) => sheet[name as NameIn<Names[number]> & keyof Sheet]);
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightColors, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook that gives a style sheet in the current colours, built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors): T => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}

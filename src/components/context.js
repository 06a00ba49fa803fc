import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {
  COMPACT_LAYOUT_MAX_WIDTH,
  SHORT_LAYOUT_MAX_HEIGHT,
  WIDE_LAYOUT_MIN_WIDTH,
} from '../theme/metrics';

export const StoresContext = createContext(null);
export const ThemeContext = createContext(null);

/** Returns every store by name, and `platform`. */
export function useStores() {
  return useContext(StoresContext);
}

/** Returns `{scheme, colors, syntax}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** True on the smallest phones, and in Slide Over. */
export function useIsCompact() {
  return useWindowDimensions().width <= COMPACT_LAYOUT_MAX_WIDTH;
}

/** True on a phone in landscape. */
export function useIsShort() {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}

/** Returns a hook for the style sheet `createStyles(theme)`, built once per theme. */
export function createStylesHook(createStyles) {
  const styleSheets = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheets.has(theme)) {
      styleSheets.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return styleSheets.get(theme);
  };
}

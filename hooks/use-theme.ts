import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, type SurfaceKind, type Theme, THEMES } from '@/constants/theme';

/** Null follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export const SurfaceKindContext = createContext<SurfaceKind>('background');

/** Returns the colors for the current scheme and for the surface that the caller is drawn on. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useContext(ColorSchemeContext) ?? systemScheme;
  return THEMES[scheme][useContext(SurfaceKindContext)];
}

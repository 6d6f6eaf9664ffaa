import { createContext, useContext } from 'react';

import { type ColorScheme, type SurfaceKind, type Theme, THEMES } from '@/constants/theme';

/** The scheme in effect: the appearance setting, or else the system's. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export const SurfaceKindContext = createContext<SurfaceKind>('background');

/** Returns the colors for the current scheme and for the surface that the caller is drawn on. */
export function useTheme(): Theme {
  const scheme = useContext(ColorSchemeContext);
  return THEMES[scheme][useContext(SurfaceKindContext)];
}

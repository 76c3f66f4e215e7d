import type { ColorScheme } from '@evenfare/shared/design/colors';
import { createContext, useContext } from 'react';
import { THEMES_BY_SCHEME, type Theme } from './tokens.ts';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppTheme(): Theme {
  return THEMES_BY_SCHEME[useContext(ColorSchemeContext)];
}

// Declares a style sheet as a function of the theme and the safe-area insets.
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import type { Theme } from './tokens.ts';
import { useAppTheme } from './useAppTheme.ts';

export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme, insets: EdgeInsets) => Styles
) {
  return function useStyles(): Styles {
    const theme = useAppTheme();
    const insets = useSafeAreaInsets();
    return useMemo(
      () => StyleSheet.create(createStyles(theme, insets)),
      [theme, insets]
    );
  };
}

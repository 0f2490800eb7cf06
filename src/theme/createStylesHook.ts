import { StyleSheet } from 'react-native'

import { useTheme } from './ThemeProvider'
import type { Theme } from './themes'

/** Returns a hook for a stylesheet that depends on the theme. `createStyles` runs once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>()

  return function useStyles() {
    const theme = useTheme()
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme))
    stylesByTheme.set(theme, styles)
    return styles
  }
}

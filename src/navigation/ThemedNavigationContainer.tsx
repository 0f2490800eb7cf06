import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { useTheme } from '../theme/ThemeProvider'

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { colorScheme, colors } = useTheme()
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>
}

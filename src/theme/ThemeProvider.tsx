import { createContext, useContext, type ReactNode } from 'react'

import type { ColorScheme } from './colors'
import { heroThemes, themes, type Theme } from './themes'

const ThemeContext = createContext<Theme>(themes.light)

type ThemeProviderProps = {
  colorScheme: ColorScheme
  /** `hero` gives every descendant the colours that are readable on the hero gradient. */
  surface?: 'default' | 'hero'
  children: ReactNode
}

export function ThemeProvider({ colorScheme, surface = 'default', children }: ThemeProviderProps) {
  const theme = surface === 'hero' ? heroThemes[colorScheme] : themes[colorScheme]
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

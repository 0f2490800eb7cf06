import { darkColors, heroColors, lightColors, type Colors, type ColorScheme } from './colors'
import { createSubjectColours, type SubjectColour, type SubjectColourTokens } from './subjectColours'

export type Theme = {
  colorScheme: ColorScheme
  colors: Colors
  subjectColours: Record<SubjectColour, SubjectColourTokens>
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors, subjectColours: createSubjectColours('light') },
  dark: { colorScheme: 'dark', colors: darkColors, subjectColours: createSubjectColours('dark') },
}

export const heroThemes: Record<ColorScheme, Theme> = {
  light: { ...themes.light, colors: heroColors },
  dark: { ...themes.dark, colors: heroColors },
}

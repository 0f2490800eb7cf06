import type { ColorScheme } from './colors'
import { applyOpacity } from './palette'

const subjectPalette = {
  green: { stripe: '#0f9e75', light: '#0a6650', dark: '#5fd9b1' },
  blue: { stripe: '#3b7be0', light: '#1c56a8', dark: '#94bfff' },
  orange: { stripe: '#d9730d', light: '#8f4700', dark: '#ffb570' },
  violet: { stripe: '#7c5cf5', light: '#5636c7', dark: '#bfaeff' },
  pink: { stripe: '#d6478b', light: '#a02060', dark: '#ffa1cb' },
  teal: { stripe: '#0e9bb0', light: '#086170', dark: '#6bd6e6' },
  amber: { stripe: '#b58a00', light: '#735700', dark: '#f0cd5d' },
  indigo: { stripe: '#5560d6', light: '#3640a8', dark: '#abb2ff' },
  red: { stripe: '#dc4a3d', light: '#a5261b', dark: '#ffa49b' },
  slate: { stripe: '#6b7f94', light: '#435466', dark: '#b4c3d3' },
} as const

export type SubjectColour = keyof typeof subjectPalette

export type SubjectColourTokens = { stripe: string; tint: string; text: string }

export const subjectColourNames = Object.keys(subjectPalette) as SubjectColour[]

const tintOpacity = { light: 0.14, dark: 0.24 }

export function createSubjectColours(colorScheme: ColorScheme): Record<SubjectColour, SubjectColourTokens> {
  const entries = Object.entries(subjectPalette).map(([name, shades]) => [
    name,
    { stripe: shades.stripe, tint: applyOpacity(shades.stripe, tintOpacity[colorScheme]), text: shades[colorScheme] },
  ])
  return Object.fromEntries(entries)
}

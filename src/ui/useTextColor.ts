import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'

export type TextTone = Tone | 'default' | 'muted' | 'heading'

export function useTextColor(tone: TextTone): string {
  const { colors } = useTheme()
  switch (tone) {
    case 'default':
      return colors.text
    case 'muted':
      return colors.textMuted
    case 'heading':
      return colors.heading
    default:
      return colors.tones[tone].text
  }
}

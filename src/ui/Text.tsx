import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'

import { fontFamilies, maxFontScales, typography, type FontWeight, type TextVariant } from '../theme/typography'
import { useTextColor, type TextTone } from './useTextColor'

type TextProps = NativeTextProps & {
  variant?: TextVariant
  tone?: TextTone
  /** A theme colour that no tone covers. Overrides `tone`. */
  color?: string
  weight?: FontWeight
  align?: 'left' | 'center' | 'right'
  tabular?: boolean
}

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  weight,
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const toneColor = useTextColor(tone)
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.regular}
      {...props}
      style={[
        typography[variant],
        { color: color ?? toneColor, textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
})

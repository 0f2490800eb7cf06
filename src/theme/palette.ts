export const palette = {
  white: '#ffffff',
  black: '#000000',
  green50: '#e8f4ee',
  green100: '#d6efe4',
  green300: '#37c99b',
  green500: '#0f9e75',
  green600: '#0b7d5f',
  green700: '#0a6650',
  green800: '#084c3c',
  grey25: '#eaf3ef',
  grey50: '#e6efeb',
  grey100: '#e3ece8',
  grey300: '#93a69e',
  grey400: '#7f948b',
  grey600: '#566b63',
  grey800: '#12332a',
  grey900: '#1b2621',
  grey950: '#0f1713',
  red50: '#fdecea',
  red300: '#ff8f85',
  red700: '#b3261e',
  amber50: '#fdf3e1',
  amber300: '#ffb95e',
  amber700: '#9a5b00',
  blue50: '#e8f1fb',
  blue300: '#7db3ff',
  blue700: '#1c5fb2',
} as const

/** Appends an alpha channel to a `#rrggbb` colour. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255)
  return hexColor + alpha.toString(16).padStart(2, '0')
}

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  bold: 'IBMPlexSans_700Bold',
} as const

export type FontWeight = keyof typeof fontFamilies

export const typography = {
  display: { fontSize: 34, lineHeight: 38, fontFamily: fontFamilies.bold },
  largeTitle: { fontSize: 24, lineHeight: 29, fontFamily: fontFamilies.bold },
  title: { fontSize: 21, lineHeight: 28, fontFamily: fontFamilies.bold },
  headline: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  callout: { fontSize: 14, lineHeight: 18, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 18, fontFamily: fontFamilies.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.regular },
} as const

export type TextVariant = keyof typeof typography

/** `constrained` is for text in a fixed grid or a pinned bar, which cannot reflow or scroll. */
export const maxFontScales = { regular: 2, constrained: 1.3 } as const

import { applyOpacity, palette } from './palette'

export type ColorScheme = 'light' | 'dark'

export type Tone = 'accent' | 'neutral' | 'danger' | 'warning' | 'info'

export type ToneColors = {
  /** Text and icons on the background, on a card or on `fill`. */
  text: string
  fill: string
  /** Bars, rings and switches. */
  graphic: string
  /** Filled controls, labelled in `onSolid`. */
  solid: string
  onSolid: string
}

export type Colors = {
  background: string
  card: string
  border: string
  fieldBorder: string
  inset: string
  track: string
  heading: string
  text: string
  textMuted: string
  backdrop: string
  shadow: string
  switchThumb: string
  toast: string
  onToast: string
  toastAction: string
  tones: Record<Tone, ToneColors>
}

function createTone(color: string, fill: string, onSolid: string): ToneColors {
  return { text: color, fill, graphic: color, solid: color, onSolid }
}

function createDarkTone(color: string): ToneColors {
  return createTone(color, applyOpacity(color, 0.14), palette.grey800)
}

function createHeroTone(onSolid: string): ToneColors {
  // A lighter fill would put white text below 4.5:1 at the start of the gradient.
  return createTone(palette.white, applyOpacity(palette.black, 0.2), onSolid)
}

export const lightColors: Colors = {
  background: palette.white,
  card: palette.white,
  border: palette.grey100,
  fieldBorder: palette.grey400,
  inset: palette.green50,
  track: palette.green50,
  heading: palette.green700,
  text: palette.grey800,
  textMuted: palette.grey600,
  backdrop: applyOpacity(palette.grey950, 0.45),
  shadow: applyOpacity(palette.black, 0.16),
  switchThumb: palette.white,
  toast: palette.grey800,
  onToast: palette.white,
  toastAction: palette.green300,
  tones: {
    accent: { ...createTone(palette.green700, palette.green100, palette.white), graphic: palette.green500 },
    neutral: createTone(palette.grey600, palette.grey50, palette.white),
    danger: createTone(palette.red700, palette.red50, palette.white),
    warning: createTone(palette.amber700, palette.amber50, palette.white),
    info: createTone(palette.blue700, palette.blue50, palette.white),
  },
}

export const darkColors: Colors = {
  background: palette.grey950,
  card: palette.grey900,
  border: applyOpacity(palette.white, 0.08),
  fieldBorder: applyOpacity(palette.white, 0.36),
  inset: applyOpacity(palette.white, 0.05),
  track: applyOpacity(palette.white, 0.08),
  heading: palette.grey25,
  text: palette.grey50,
  textMuted: palette.grey300,
  backdrop: applyOpacity(palette.black, 0.6),
  shadow: applyOpacity(palette.black, 0.4),
  switchThumb: palette.white,
  toast: palette.grey50,
  onToast: palette.grey800,
  toastAction: palette.green700,
  tones: {
    accent: createDarkTone(palette.green300),
    neutral: createDarkTone(palette.grey300),
    danger: createDarkTone(palette.red300),
    warning: createDarkTone(palette.amber300),
    info: createDarkTone(palette.blue300),
  },
}

export const heroGradient = [palette.green600, palette.green800] as const

/** Colours for content on `heroGradient`, which is the same in both schemes. */
export const heroColors: Colors = {
  ...lightColors,
  background: palette.green700,
  card: palette.green700,
  border: applyOpacity(palette.white, 0.35),
  inset: applyOpacity(palette.black, 0.2),
  track: applyOpacity(palette.white, 0.22),
  heading: palette.white,
  text: palette.white,
  textMuted: palette.green50,
  tones: {
    accent: createHeroTone(palette.green700),
    neutral: createHeroTone(palette.grey600),
    danger: createHeroTone(palette.red700),
    warning: createHeroTone(palette.amber700),
    info: createHeroTone(palette.blue700),
  },
}

export const spacing = { xxs: 2, xs: 4, control: 6, sm: 8, md: 12, screen: 14, lg: 16, xl: 24 } as const

export const radii = { sm: 8, md: 12, control: 16, card: 18, sheet: 20, banner: 32, full: 999 } as const

export const borderWidths = { regular: 1, focus: 2 } as const

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 52,
  chip: 26,
  row: 62,
  rowTextMinWidth: 112,
  headerTitleMinWidth: 132,
  timeColumn: 46,
  twelveHourTimeColumn: 64,
  stripe: 4,
  dot: 5,
  iconTile: 38,
  largeIconTile: 88,
  brandMark: 76,
  swatch: 32,
  bar: 8,
  thinBar: 4,
  goalMarker: 14,
  ring: 92,
  ringStroke: 9,
  switchWidth: 48,
  switchThumb: 24,
  tabBar: 70,
  sheetTravel: 120,
  swipeThreshold: 40,
  contentMaxWidth: 640,
} as const

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 44 } as const

export const opacities = { pressed: 0.75, disabled: 0.4, pulse: 0.45 } as const

export const pressedScale = 0.97

export const durations = {
  fast: 120,
  regular: 180,
  slow: 240,
  progress: 360,
  pulse: 720,
  toast: 4000,
  toastWithAction: 7000,
} as const

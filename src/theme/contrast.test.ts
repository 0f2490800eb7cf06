import { heroColors, heroGradient } from './colors'
import { themes } from './themes'

const MINIMUM_TEXT_CONTRAST = 4.5

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255)
  return { channels: [red, green, blue], alpha }
}

/** `layers` are ordered from top to bottom, and the bottom layer is opaque. */
function calculateLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduceRight(
      (below, { channels, alpha }) => channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(layers) {
  const luminances = [calculateLuminance(layers), calculateLuminance(layers.slice(1))]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function findLowContrastPairs(pairs, surface) {
  return pairs.filter((pair) => calculateContrast([...pair, surface]) < MINIMUM_TEXT_CONTRAST)
}

function listTextPairs(colors) {
  return [
    ...[colors.heading, colors.text, colors.textMuted].flatMap((text) => [[text], [text, colors.inset]]),
    ...Object.values(colors.tones).flatMap((tone) => [
      [tone.text],
      [tone.text, tone.fill],
      [colors.text, tone.fill],
      [tone.onSolid, tone.solid],
    ]),
    [colors.onToast, colors.toast],
    [colors.toastAction, colors.toast],
  ]
}

test('black on white has a contrast of 21', () => {
  expect(calculateContrast(['#000000', '#ffffff'])).toBeCloseTo(21)
})

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, subjectColours }) => {
  test.each(['background', 'card'])('text meets WCAG AA on the %s', (surface) => {
    expect(findLowContrastPairs(listTextPairs(colors), colors[surface])).toEqual([])
  })

  test.each(['background', 'card'])('subject text meets WCAG AA on its tint over the %s', (surface) => {
    const pairs = Object.values(subjectColours).map(({ text, tint }) => [text, tint])

    expect(findLowContrastPairs(pairs, colors[surface])).toEqual([])
  })
})

test.each(heroGradient)('hero text meets WCAG AA on the gradient stop %s', (gradientStop) => {
  expect(findLowContrastPairs(listTextPairs(heroColors), gradientStop)).toEqual([])
})

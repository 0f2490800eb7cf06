import { StyleSheet, View } from 'react-native'

import type { BoundingBox } from '../api/generated/types.gen'
import { darkColors, lightColors } from '../theme/colors'
import { applyOpacity } from '../theme/palette'
import { borderWidths, spacing } from '../theme/tokens'
import type { Size } from './photoViewport'

/** It is laid out at its magnified size and scaled back down, so that its border is equally thin at every `scale`. */
export function CellHighlight({ box, photoSize, scale }: { box: BoundingBox; photoSize: Size; scale: number }) {
  const width = box.width * photoSize.width * scale
  const height = box.height * photoSize.height * scale
  const left = (box.x + box.width / 2) * photoSize.width - width / 2
  const top = (box.y + box.height / 2) * photoSize.height - height / 2
  return (
    <View
      testID="photo-highlight"
      style={[styles.highlight, { left, top, width, height, transform: [{ scale: 1 / scale }] }]}
    />
  )
}

// The photo does not change with the theme, so neither does the highlight on it.
const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    borderWidth: borderWidths.focus,
    borderRadius: spacing.xxs,
    borderColor: lightColors.tones.warning.graphic,
    backgroundColor: applyOpacity(darkColors.tones.warning.graphic, 0.28),
  },
})

import { useEffect, useState } from 'react'
import { Animated, View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { durations, opacities, radii, sizes, spacing } from '../theme/tokens'
import { RowGroup } from './RowGroup'

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles()
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    const createFade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: durations.pulse, useNativeDriver: true, isInteraction: false })
    const animation = Animated.loop(Animated.sequence([createFade(opacities.pulse), createFade(1)]))
    animation.start()
    return () => animation.stop()
  }, [opacity])

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={{ opacity }}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { height: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.md, backgroundColor: colors.track },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '40%', height: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.track },
  titleLine: { width: '70%', height: spacing.md },
}))

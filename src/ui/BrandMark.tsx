import { Image, View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes } from '../theme/tokens'

export function BrandMark() {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View aria-hidden style={styles.tile}>
      <Image source={require('../../assets/brand-mark.png')} tintColor={colors.tones.accent.text} style={styles.mark} />
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: sizes.brandMark,
    height: sizes.brandMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.track,
  },
  mark: { width: '70%', height: '70%' },
}))

import { StyleSheet, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes } from '../theme/tokens'
import { Icon, type IconName } from './Icon'

type IconTileProps = { icon: IconName; tone?: Tone; large?: boolean; onTint?: boolean }

export function IconTile({ icon, tone = 'accent', large = false, onTint = false }: IconTileProps) {
  const { colors } = useTheme()
  const backgroundColor = onTint ? colors.card : colors.tones[tone].fill
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={large ? 'xl' : 'md'} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.largeIconTile, height: sizes.largeIconTile, borderRadius: radii.sheet },
})

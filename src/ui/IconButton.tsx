import { StyleSheet } from 'react-native'

import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes } from '../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  tone?: Tone
  filled?: boolean
  disabled?: boolean
}

export function IconButton({ icon, label, tone = 'accent', filled = false, ...props }: IconButtonProps) {
  const { fill } = useTheme().colors.tones[tone]
  return (
    <Pressable {...props} aria-label={label} style={[styles.button, filled && { backgroundColor: fill }]}>
      <Icon name={icon} size="lg" tone={tone} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

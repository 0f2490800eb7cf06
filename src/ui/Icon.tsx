import Ionicons from '@expo/vector-icons/Ionicons'

import { iconSizes } from '../theme/tokens'
import { useTextColor, type TextTone } from './useTextColor'

export type IconName = keyof typeof Ionicons.glyphMap

type IconProps = { name: IconName; size?: keyof typeof iconSizes; tone?: TextTone; color?: string }

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', tone = 'default', color }: IconProps) {
  const toneColor = useTextColor(tone)
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={color ?? toneColor} />
}

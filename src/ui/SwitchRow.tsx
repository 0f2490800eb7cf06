import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { RowLayout } from './RowLayout'
import { SwitchIndicator } from './SwitchIndicator'

type SwitchRowProps = {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onValueChange: (value: boolean) => void
  disabled?: boolean
}

export function SwitchRow({ icon, value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <RowLayout
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      leading={icon && <IconTile icon={icon} />}
      accessory={<SwitchIndicator isOn={value} />}
    />
  )
}

import type { ReactNode } from 'react'

import type { Tone } from '../theme/colors'
import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { RowLayout, type RowContentProps } from './RowLayout'

const selectionIcons = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const

type ListRowProps = RowContentProps & {
  icon?: IconName
  iconTone?: Tone
  leading?: ReactNode
  chevron?: boolean
  destructive?: boolean
  selection?: keyof typeof selectionIcons
  selected?: boolean
}

export function ListRow({
  icon,
  iconTone,
  leading,
  destructive = false,
  selection,
  selected = false,
  chevron,
  ...props
}: ListRowProps) {
  const rowProps = {
    ...props,
    titleTone: destructive ? 'danger' : 'default',
    leading: icon ? <IconTile icon={icon} tone={destructive ? 'danger' : iconTone} /> : leading,
  } as const

  if (selection) {
    const iconName = selectionIcons[selection][selected ? 'on' : 'off']
    const indicator = <Icon name={iconName} size="lg" tone={selected ? 'accent' : 'muted'} />
    return <RowLayout {...rowProps} role={selection} aria-checked={selected} accessory={indicator} />
  }

  const hasChevron = chevron ?? (props.onPress !== undefined && !destructive)
  return <RowLayout {...rowProps} accessory={hasChevron && <Icon name="chevron-forward" size="sm" tone="muted" />} />
}

import { StyleSheet } from 'react-native'

import { spacing } from '../theme/tokens'
import { Field, type FieldProps } from './Field'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { useFieldStyles } from './useFieldStyles'

type PickerFieldProps = FieldProps & {
  value: string | null | undefined
  onPress: () => void
  placeholder?: string
  icon?: IconName
  disabled?: boolean
}

export function PickerField({
  value,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles()
  const displayText = value || placeholder
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}, ${displayText}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        <Text tone={value ? 'default' : 'muted'} tabular style={styles.value}>
          {displayText}
        </Text>
        <Icon name={icon} tone="muted" />
      </Pressable>
    </Field>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
})

import SystemPicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { fromSystemPickerValue, toSystemPickerProps } from './pickerValues'
import type { DateTimePickerProps } from './services'

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onDismiss } = props
  const { colorScheme, colors } = useTheme()
  const systemProps = toSystemPickerProps(props)
  const [value, setValue] = useState(systemProps.value)

  return (
    <Sheet
      visible
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(fromSystemPickerValue(mode, value))} />}
    >
      <SystemPicker
        {...systemProps}
        testID="system-picker"
        value={value}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={colorScheme}
        accentColor={colors.tones.accent.text}
        onValueChange={(_, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })

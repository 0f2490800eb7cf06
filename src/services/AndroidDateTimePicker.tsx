import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import { expoDevice } from './expoDevice'
import { fromSystemPickerValue, toSystemPickerProps } from './pickerValues'
import type { DateTimePickerProps } from './services'

/** Opens the dialog once. The library's component reopens it on a change of props, which resets the selection. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const confirmValue = useEffectEvent((value: Date) => props.onConfirm(fromSystemPickerValue(props.mode, value)))
  const dismissPicker = useEffectEvent(() => props.onDismiss())
  const getInitialProps = useEffectEvent(() => toSystemPickerProps(props))

  useEffect(() => {
    const initialProps = getInitialProps()
    DateTimePickerAndroid.open({
      ...initialProps,
      is24Hour: expoDevice.uses24HourClock(),
      onValueChange: (_, value) => confirmValue(value),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    })
    return () => void DateTimePickerAndroid.dismiss(initialProps.mode).catch(console.warn)
  }, [])

  return null
}

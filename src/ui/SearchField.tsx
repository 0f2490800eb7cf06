import { IconButton } from './IconButton'
import { InputBox, type InputProps } from './InputBox'

type SearchFieldProps = InputProps & { label: string; value: string; onChangeText: (text: string) => void }

export function SearchField({ label, ...props }: SearchFieldProps) {
  const clearButton = (
    <IconButton icon="close-circle" label="Clear search" tone="neutral" onPress={() => props.onChangeText('')} />
  )
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      icon="search"
      trailing={props.value !== '' && clearButton}
    />
  )
}

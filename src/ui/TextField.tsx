import { useState } from 'react'

import { Field, type FieldProps } from './Field'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { InputBox, type InputProps } from './InputBox'

type TextFieldProps = FieldProps & InputProps & { icon?: IconName; secure?: boolean }

export function TextField({ label, error, hint, style, secure = false, ...props }: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false)
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      tone="neutral"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  )

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputBox
        aria-label={label}
        {...(secure && { autoCapitalize: 'none', autoCorrect: false, trailing: revealButton })}
        {...props}
        secureTextEntry={secure && !isRevealed}
        isInvalid={Boolean(error)}
      />
    </Field>
  )
}

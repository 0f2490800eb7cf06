import type { ComponentProps } from 'react'

import { TextField } from '../ui/TextField'
import { NEW_PASSWORD_HINT } from './accountSchemas'

type TextFieldProps = ComponentProps<typeof TextField>

export function DisplayNameField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Your name"
      icon="person-outline"
      hint="Your section sees this name, never your email or attendance."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  )
}

export function NewPasswordField(props: TextFieldProps) {
  return (
    <TextField
      icon="lock-closed-outline"
      hint={NEW_PASSWORD_HINT}
      secure
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  )
}

import type { ComponentProps } from 'react'

import { TextField } from '../ui/TextField'

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  return (
    <TextField
      label="Email"
      icon="mail-outline"
      placeholder="name@college.edu"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

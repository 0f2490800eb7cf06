import { revalidateLogic, useForm } from '@tanstack/react-form'
import { useRef } from 'react'
import type { TextInput } from 'react-native'
import { z } from 'zod'

import { Button } from '../ui/Button'
import { TextField } from '../ui/TextField'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { currentPasswordSchema, emailSchema } from './accountSchemas'
import { EmailField } from './EmailField'
import { SignInStep } from './SignInStep'
import { SubmitButton } from './SubmitButton'
import { useSignInWithPassword } from './useSignIn'

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema })

type PasswordStepProps = { initialEmail: string; onEmailChange: (email: string) => void; onUseCode: () => void }

export function PasswordStep({ initialEmail, onEmailChange, onUseCode }: PasswordStepProps) {
  const passwordInput = useRef<TextInput>(null)
  const signIn = useSignInWithPassword()
  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit({ value }) {
      if (!signIn.isPending) signIn.mutate(formSchema.parse(value))
    },
  })
  const submitForm = (): void => void form.handleSubmit()

  return (
    <SignInStep
      title="Sign in with a password"
      message="Forgot it? Use a code, then set a new one in Settings."
      links={<Button variant="text" label="Use a code instead" onPress={onUseCode} />}
    >
      <form.Field name="email" listeners={{ onChange: ({ value }) => onEmailChange(value) }}>
        {(field) => (
          <EmailField
            {...toTextFieldProps(field)}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <TextField
            {...toTextFieldProps(field)}
            ref={passwordInput}
            label="Password"
            icon="lock-closed-outline"
            secure
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
      <SubmitButton label="Sign in" error={signIn.error} loading={signIn.isPending} onPress={submitForm} />
    </SignInStep>
  )
}

import { revalidateLogic, useForm } from '@tanstack/react-form'
import { z } from 'zod'

import { Button } from '../ui/Button'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { emailSchema } from './accountSchemas'
import { EmailField } from './EmailField'
import { SignInStep } from './SignInStep'
import { SubmitButton } from './SubmitButton'
import { useRequestCode } from './useSignIn'

const formSchema = z.object({ email: emailSchema })

type EmailStepProps = {
  initialEmail: string
  onEmailChange: (email: string) => void
  onCodeSent: (email: string) => void
  onUsePassword: () => void
}

export function EmailStep({ initialEmail, onEmailChange, onCodeSent, onUsePassword }: EmailStepProps) {
  const request = useRequestCode()
  const form = useForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit({ value }) {
      // A second request would invalidate the code that is on its way.
      if (request.isPending) return
      const { email } = formSchema.parse(value)
      request.mutate(email, { onSuccess: () => onCodeSent(email) })
    },
  })
  const submitForm = (): void => void form.handleSubmit()

  return (
    <SignInStep
      title="Sign in or sign up"
      message="We'll email you a code. No password needed."
      links={<Button variant="text" label="Use password instead" onPress={onUsePassword} />}
    >
      <form.Field name="email" listeners={{ onChange: ({ value }) => onEmailChange(value) }}>
        {(field) => <EmailField {...toTextFieldProps(field)} enterKeyHint="send" onSubmitEditing={submitForm} />}
      </form.Field>
      <SubmitButton label="Email me a code" error={request.error} loading={request.isPending} onPress={submitForm} />
    </SignInStep>
  )
}

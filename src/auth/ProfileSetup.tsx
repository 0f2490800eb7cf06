import { revalidateLogic, useForm } from '@tanstack/react-form'
import { z } from 'zod'

import { useStudentData } from '../sync/UserSessionContext'
import { HeroCard } from '../ui/HeroCard'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { displayNameSchema, NEW_PASSWORD_HINT, optionalPasswordSchema } from './accountSchemas'
import { DisplayNameField, NewPasswordField } from './profileFields'
import { SignOutChip } from './SignOutChip'
import { SubmitButton } from './SubmitButton'
import { useUpdateProfile } from './useUpdateProfile'

const formSchema = z.object({ displayName: displayNameSchema, password: optionalPasswordSchema })

/** The first step after the first sign-in: a display name, and the offer of a password. */
export function ProfileSetup() {
  const email = useStudentData(({ account }) => account.email)
  const update = useUpdateProfile()
  const form = useForm({
    defaultValues: { displayName: '', password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit({ value }) {
      // The keyboard's key stays active, and a second password change would end the session of the first.
      if (!update.isPending) update.mutate(formSchema.parse(value))
    },
  })
  const submitForm = (): void => void form.handleSubmit()

  return (
    <Screen
      title="Welcome"
      subtitle={email}
      trailing={<SignOutChip />}
      footer={<SubmitButton label="Continue" error={update.error} loading={update.isPending} onPress={submitForm} />}
    >
      <HeroCard>
        <Text variant="title">Your account is ready</Text>
        <Text variant="callout">Add your name, then find your class.</Text>
      </HeroCard>
      <form.Field name="displayName">
        {(field) => <DisplayNameField {...toTextFieldProps(field)} autoFocus onSubmitEditing={submitForm} />}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <NewPasswordField
            {...toTextFieldProps(field)}
            label="Password (optional)"
            hint={`${NEW_PASSWORD_HINT} Leave it empty to keep signing in with emailed codes.`}
            onSubmitEditing={submitForm}
          />
        )}
      </form.Field>
    </Screen>
  )
}

import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import type { ReactNode } from 'react'
import { z } from 'zod'

import { SubmitButton } from '../auth/SubmitButton'
import { useUpdateProfile } from '../auth/useUpdateProfile'
import { FormSheet } from '../ui/FormSheet'
import { useToast } from '../ui/ToastProvider'
import { toTextFieldProps } from '../ui/toTextFieldProps'

type InputProps = ReturnType<typeof toTextFieldProps> & { autoFocus: boolean; onSubmitEditing: () => void }

type ProfileFieldSheetProps = {
  fieldName: 'displayName' | 'password'
  schema: z.ZodType<string, string>
  initialText: string
  title: string
  subtitle?: string
  successMessage: string
  renderInput: (props: InputProps) => ReactNode
  onClose: () => void
}

/** Edits one field of the account. It needs the server's answer, and asks before it drops typed text. */
export function ProfileFieldSheet({
  fieldName,
  schema,
  initialText,
  successMessage,
  renderInput,
  onClose,
  ...sheetProps
}: ProfileFieldSheetProps) {
  const { showToast } = useToast()
  const update = useUpdateProfile()
  const form = useForm({
    defaultValues: { text: initialText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ text: schema }) },
    onSubmit({ value }) {
      if (update.isPending) return
      update.mutate({ [fieldName]: schema.parse(value.text) }, { onSuccess: finishEditing })
    },
  })
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const submitForm = (): void => void form.handleSubmit()

  function finishEditing(): void {
    onClose()
    showToast({ message: successMessage })
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={isDirty}
      footer={<SubmitButton label="Save" error={update.error} loading={update.isPending} onPress={submitForm} />}
      onClose={onClose}
    >
      <form.Field name="text">
        {(field) => renderInput({ ...toTextFieldProps(field), autoFocus: true, onSubmitEditing: submitForm })}
      </form.Field>
    </FormSheet>
  )
}

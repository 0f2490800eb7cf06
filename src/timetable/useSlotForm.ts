import { revalidateLogic, useForm } from '@tanstack/react-form'

import { slotFormSchema, type SlotFormValues } from './slotFormValues'

export type SlotSubmitOptions = { addsAnother: boolean }

export type SlotForm = ReturnType<typeof useSlotForm>

/** `defaultValues` must stay the same while the form is open. Errors show from the first submit on. */
export function useSlotForm(
  defaultValues: SlotFormValues,
  onSubmit: (values: SlotFormValues, options: SlotSubmitOptions) => void | Promise<void>,
) {
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: slotFormSchema },
    onSubmitMeta: { addsAnother: false } as SlotSubmitOptions,
    onSubmit: ({ value, meta }) => onSubmit(value, meta),
  })
}

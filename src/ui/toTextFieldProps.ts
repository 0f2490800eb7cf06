type TextFormField = {
  state: { value: string; meta: { errors: readonly ({ message: string } | undefined)[] } }
  handleChange(value: string): void
}

/** Binds a TextField to a field of a zod-validated TanStack form. */
export function toTextFieldProps({ state, handleChange }: TextFormField) {
  return { value: state.value, onChangeText: handleChange, error: state.meta.errors[0]?.message }
}

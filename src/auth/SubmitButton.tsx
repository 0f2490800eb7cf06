import { describeError } from '../api/describeError'
import { NetworkError } from '../api/errors'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'

type SubmitButtonProps = { label: string; error: Error | null; loading: boolean; onPress: () => void }

/** A form's main button, below the reason that its last request failed. */
export function SubmitButton({ label, error, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {error && <ErrorMessage message={describeError(error)} />}
      <Button {...buttonProps} label={error instanceof NetworkError ? 'Try again' : label} />
    </>
  )
}

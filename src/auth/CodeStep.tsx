import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { describeError } from '../api/describeError'
import { isRefusal } from '../api/errors'
import { zCodeVerificationRequest } from '../api/generated/zod.gen'
import { spacing } from '../theme/tokens'
import { Button } from '../ui/Button'
import { CodeInput } from '../ui/CodeInput'
import { Text } from '../ui/Text'
import { useToast } from '../ui/ToastProvider'
import { SignInStep } from './SignInStep'
import { SubmitButton } from './SubmitButton'
import { useCountdown } from './useCountdown'
import { useRequestCode, useVerifyCode } from './useSignIn'

const RESEND_DELAY_SECONDS = 30

type CodeStepProps = { email: string; onChangeEmail: () => void; onUsePassword: () => void }

export function CodeStep({ email, onChangeEmail, onUsePassword }: CodeStepProps) {
  const { showToast } = useToast()
  const [code, setCode] = useState('')
  const [codeError, setCodeError] = useState<string | null>(null)
  const [requestError, setRequestError] = useState<Error | null>(null)
  const { secondsLeft, restart } = useCountdown(RESEND_DELAY_SECONDS)
  const verification = useVerifyCode()
  const resend = useRequestCode()

  function changeCode(nextCode: string): void {
    setCode(nextCode)
    setCodeError(null)
    setRequestError(null)
  }

  // A code that the server did not judge stays in its cells, for a retry.
  function showVerificationError(error: Error): void {
    if (!isRefusal(error)) return setRequestError(error)
    setCode('')
    setCodeError(describeError(error))
  }

  function submitCode(enteredCode: string): void {
    if (verification.isPending) return
    changeCode(enteredCode)
    if (!zCodeVerificationRequest.shape.code.safeParse(enteredCode).success)
      return setCodeError('Enter all six digits.')
    verification.mutate({ email, code: enteredCode }, { onError: showVerificationError })
  }

  function resendCode(): void {
    resend.mutate(email, {
      onSuccess() {
        changeCode('')
        restart()
        showToast({ message: 'New code sent. Check your spam folder too.' })
      },
      onError: (error) => showToast({ message: describeError(error) }),
    })
  }

  const links = (
    <>
      {secondsLeft > 0 ? (
        <Text variant="label" tone="muted" tabular style={styles.countdown}>
          Send again in 0:{String(secondsLeft).padStart(2, '0')}
        </Text>
      ) : (
        <Button variant="text" label="Send again" loading={resend.isPending} onPress={resendCode} />
      )}
      <Button variant="text" label="Use password instead" onPress={onUsePassword} />
      <Button variant="text" label="Change email address" onPress={onChangeEmail} />
    </>
  )

  return (
    <SignInStep
      title="Enter your code"
      message={`We emailed six digits to ${email}. They work for 10 minutes.`}
      links={links}
    >
      <CodeInput
        label="Code"
        autoFocus
        value={code}
        error={codeError}
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <SubmitButton
        label="Continue"
        error={requestError}
        loading={verification.isPending}
        onPress={() => submitCode(code)}
      />
    </SignInStep>
  )
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center', padding: spacing.sm },
})

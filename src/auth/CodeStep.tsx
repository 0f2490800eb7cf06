import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { describeError } from '../api/describeError'
import { isRefusal } from '../api/errors'
import { zCodeVerificationRequest } from '../api/generated/zod.gen'
import { spacing } from '../theme/tokens'
import { Button } from '../ui/Button'
import { CodeInput } from '../ui/CodeInput'
import { ErrorMessage } from '../ui/ErrorMessage'
import { Text } from '../ui/Text'
import { SignInStep } from './SignInStep'
import { SubmitButton } from './SubmitButton'
import { useCountdown } from './useCountdown'
import { useRequestCode, useVerifyCode } from './useSignIn'

const RESEND_DELAY_SECONDS = 30

type CodeStepProps = { email: string; onChangeEmail: () => void; onUsePassword: () => void }

export function CodeStep({ email, onChangeEmail, onUsePassword }: CodeStepProps) {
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
      },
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
    </>
  )

  return (
    <SignInStep
      title="Enter your code"
      message={
        resend.isSuccess
          ? 'We emailed you a new code. Check your spam folder too.'
          : 'We emailed you six digits. They work for 10 minutes.'
      }
      links={links}
    >
      <View style={styles.recipient}>
        <Text variant="label" style={styles.email}>
          {email}
        </Text>
        <Button variant="text" label="Change" aria-label="Change email address" onPress={onChangeEmail} />
      </View>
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
      {resend.error && <ErrorMessage message={describeError(resend.error)} />}
    </SignInStep>
  )
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, marginRight: -spacing.sm },
  email: { flex: 1, minWidth: 0, paddingVertical: spacing.md },
  countdown: { alignSelf: 'center', padding: spacing.sm },
})

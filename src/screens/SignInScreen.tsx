import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'

import { CodeStep } from '../auth/CodeStep'
import { EmailStep } from '../auth/EmailStep'
import { PasswordStep } from '../auth/PasswordStep'
import { SignInHero } from '../auth/SignInHero'
import { useAndroidBack } from '../navigation/useAndroidBack'
import { Screen } from '../ui/Screen'

export function SignInScreen() {
  const [step, setStep] = useState<'email' | 'code' | 'password'>('email')
  const [email, setEmail] = useState('')
  const showEmailStep = (): void => setStep('email')
  const showPasswordStep = (): void => setStep('password')
  useAndroidBack(step === 'email' ? null : showEmailStep)

  function showCodeStep(recipient: string): void {
    setEmail(recipient)
    setStep('code')
  }

  return (
    <Screen hero={<SignInHero isFormTall={step !== 'email'} />}>
      <StatusBar style="light" />
      {step === 'email' && (
        <EmailStep
          initialEmail={email}
          onEmailChange={setEmail}
          onCodeSent={showCodeStep}
          onUsePassword={showPasswordStep}
        />
      )}
      {step === 'code' && <CodeStep email={email} onChangeEmail={showEmailStep} onUsePassword={showPasswordStep} />}
      {step === 'password' && <PasswordStep initialEmail={email} onEmailChange={setEmail} onUseCode={showEmailStep} />}
    </Screen>
  )
}

import { useMutation } from '@tanstack/react-query'

import { requestCode, signInWithPassword, verifyCode } from '../api/generated/sdk.gen'
import type { CodeVerificationRequest, PasswordSignInRequest } from '../api/generated/types.gen'
import { useSessionManager } from './SessionManagerContext'

export function useRequestCode() {
  const { publicClient: client } = useSessionManager()
  return useMutation({ mutationFn: (email: string) => requestCode({ client, body: { email } }) })
}

export function useVerifyCode() {
  const { publicClient: client, startSession } = useSessionManager()
  return useMutation({
    mutationFn: async (body: CodeVerificationRequest) => startSession(await verifyCode({ client, body })),
  })
}

export function useSignInWithPassword() {
  const { publicClient: client, startSession } = useSessionManager()
  return useMutation({
    mutationFn: async (body: PasswordSignInRequest) => startSession(await signInWithPassword({ client, body })),
    // The mutation's variables hold the password.
    gcTime: 0,
  })
}

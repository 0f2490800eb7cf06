import { QueryClientProvider } from '@tanstack/react-query'
import { useState } from 'react'

import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer'
import { SignInScreen } from '../screens/SignInScreen'
import { createQueryClient, type UserSession } from '../sync/userSession'
import { UserSessionContext } from '../sync/UserSessionContext'
import { SignedInApp } from './SignedInApp'

export function SessionRoot({ userSession }: { userSession: UserSession | null }) {
  const [signedOutQueryClient] = useState(createQueryClient)

  if (!userSession) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <ThemedNavigationContainer>
          <SignInScreen />
        </ThemedNavigationContainer>
      </QueryClientProvider>
    )
  }
  return (
    <QueryClientProvider key={userSession.userId} client={userSession.queryClient}>
      <UserSessionContext value={userSession}>
        <SignedInApp />
      </UserSessionContext>
    </QueryClientProvider>
  )
}

import { screen } from '@testing-library/react-native'

import { createSessionStore } from '../api/sessionStore'
import { createTestServices } from '../testing/createTestServices'
import { USER_ID } from '../testing/factories'
import { mockApi } from '../testing/mockApi'
import { pressByRole, renderApp } from '../testing/renderApp'

test('a student whose classes cannot be loaded can sign out', async () => {
  const services = createTestServices()
  const session = { accessToken: 'access', refreshToken: 'refresh', userId: USER_ID, isNewAccount: false }
  await createSessionStore(services.secretStore).save(session)
  mockApi()
  await renderApp({ services })

  await pressByRole('button', 'Sign out')

  expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen()
})

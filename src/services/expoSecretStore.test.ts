import * as SecureStore from 'expo-secure-store'

import { expoSecretStore } from './expoSecretStore'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

test('a secret is stored so that a background task can read it on a locked phone', async () => {
  await expoSecretStore.setItem('session', 'tokens')

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', { keychainAccessible: 'afterFirstUnlock' })
})

test('an unavailable keychain is an error, not a missing secret', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'))

  await expect(expoSecretStore.getItem('session')).rejects.toThrow('User interaction is not allowed')
})

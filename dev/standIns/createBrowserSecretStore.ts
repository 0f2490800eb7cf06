import type { SecretStore } from '../../src/services/services'

export const SECRET_KEY_PREFIX = 'secret:'

export function createBrowserSecretStore(): SecretStore {
  return {
    getItem: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
  }
}

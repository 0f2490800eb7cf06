import { randomUUID } from 'node:crypto'

import { type Account, getSync, requestCode, type Session, updateAccount, verifyCode } from '../../src/api/generated'
import { type Client, createClient } from '../../src/api/generated/client'
import { readSignInCode } from './mailbox'
import { API_URL } from './stack'

/** `client` makes any generated call as this user: `deleteHoliday({ client, path })`. */
export type TestUser = { id: string; email: string; displayName: string; client: Client }

function createApiClient(accessToken?: string): Client {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {}
  const client = createClient({ baseUrl: API_URL, headers, throwOnError: true })
  client.interceptors.error.use(
    (error, response, request) =>
      new Error(`${request.method} ${request.url} failed with ${response?.status}: ${JSON.stringify(error)}`),
  )
  return client
}

/** Tests share one database, so whatever must be unique takes a suffix. */
export function createUniqueSuffix(): string {
  return randomUUID().slice(0, 8)
}

export function createUniqueEmail(): string {
  return `student-${createUniqueSuffix()}@example.org`
}

export async function createSession(email: string): Promise<Session> {
  const client = createApiClient()
  await requestCode({ client, body: { email } })
  return verifyCode({ client, body: { email, code: await readSignInCode(email) } })
}

/** Creates an account that follows no timetable yet. */
export async function createUser({ displayName = 'Test Student' } = {}): Promise<TestUser> {
  const email = createUniqueEmail()
  const session = await createSession(email)
  const client = createApiClient(session.accessToken)
  if (displayName) await updateAccount({ client, body: { displayName } })
  return { id: session.userId, email, displayName, client }
}

export async function fetchAccount({ client }: TestUser): Promise<Account> {
  const { account } = await getSync({ client })
  if (!account) throw new Error('The sync snapshot holds no account')
  return account
}

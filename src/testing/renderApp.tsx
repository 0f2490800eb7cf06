import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

import { App } from '../../App'
import { createSessionStore } from '../api/sessionStore'
import { createRuntime, type Runtime } from '../app/createRuntime'
import type { Services } from '../services/services'
import type { StudentData } from '../sync/snapshot'
import { saveSnapshot } from '../sync/snapshotStorage'
import { openUserDocuments } from '../sync/userSession'
import { type LocalDateTime, toInstant } from '../time/calendar'
import { createTestServices } from './createTestServices'
import { MONDAY } from './factories'

type RenderOptions = {
  /** The cache of the signed-in user. Without it nobody is signed in. */
  data?: StudentData
  now?: Partial<LocalDateTime>
  services?: Partial<Services>
}

const appStateListeners = new Set<(state: AppStateStatus) => void>()

function mockAppState(): void {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => void appStateListeners.delete(listener) }
  })
}

/** Stores a session and a cache, as an earlier launch would have left them. */
export async function storeSignedInUser(services: Services, data: StudentData): Promise<void> {
  const userId = data.account.id
  const session = { accessToken: 'access', refreshToken: 'refresh', userId, isNewAccount: false }
  await createSessionStore(services.secretStore).save(session)
  await saveSnapshot(openUserDocuments(services, userId, 'snapshot'), { ...data, cursor: '1' }, null)
}

/** Launches the whole app with fake timers, by default offline on `MONDAY` at 10:20. */
export async function renderApp(options: RenderOptions = {}): Promise<Runtime> {
  jest.useFakeTimers({ now: toInstant({ date: MONDAY, time: '10:20', ...options.now }) })
  mockAppState()
  const services = createTestServices(options.services)
  if (options.data) await storeSignedInUser(services, options.data)
  const runtime = createRuntime(services)
  render(<App runtime={runtime} />)
  await advanceTime(0)
  return runtime
}

/** Runs the timers and promise callbacks that are due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime(0)
}

export async function changeAppState(state: 'active' | 'background'): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)))
  await advanceTime(0)
}

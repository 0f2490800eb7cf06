import { waitFor } from '@testing-library/react-native'
import { NativeModules } from 'react-native'

import { createNetInfoConnectivity } from './netInfoConnectivity'

// Only the native module is a mock, so NetInfo's own reachability check runs.
function subscribe({ isConnected, fetchResult }) {
  jest.spyOn(NativeModules.RNCNetInfo, 'getCurrentState').mockResolvedValue({ type: 'wifi', isConnected })
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(fetchResult)
  const listener = jest.fn()
  createNetInfoConnectivity('http://127.0.0.1:8000').subscribe(listener)
  return { listener, fetchSpy }
}

async function readOnlineState(network) {
  const { listener } = subscribe(network)
  await jest.advanceTimersByTimeAsync(1)
  return listener.mock.lastCall[0]
}

const replyWith = (status) => async () => ({ status })

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('the reachability check asks our own API', async () => {
  const { fetchSpy } = subscribe({ isConnected: true, fetchResult: replyWith(200) })

  await waitFor(() => expect(fetchSpy.mock.lastCall?.[0]).toBe('http://127.0.0.1:8000/health/live'))
})

test('a connection that reaches the API is online', async () => {
  expect(await readOnlineState({ isConnected: true, fetchResult: replyWith(200) })).toBe(true)
})

test('a connection whose check is still running is online', async () => {
  expect(await readOnlineState({ isConnected: true, fetchResult: () => new Promise(() => {}) })).toBe(true)
})

test('an unknown connection is online', async () => {
  expect(await readOnlineState({ isConnected: null })).toBe(true)
})

test('a captive portal is offline', async () => {
  expect(await readOnlineState({ isConnected: true, fetchResult: replyWith(511) })).toBe(false)
})

test('no connection is offline', async () => {
  expect(await readOnlineState({ isConnected: false })).toBe(false)
})

import { randomUUID } from 'node:crypto'

import { TextInput } from 'react-native'

import { createFakePeriodicTask } from '../../dev/standIns/createFakePeriodicTask'
import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import type { DateTimePickerProps, Services } from '../services/services'
import { createTestImageSource } from './createTestImageSource'
import { createMemoryKeyValueStore, createMemorySecretStore } from './memoryStores'

/** `fireEvent.changeText(screen.getByTestId('picker'), value)` confirms `value`. */
function TestDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput testID="picker" onChangeText={onConfirm} />
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: 'http://localhost',
    keyValueStore: createMemoryKeyValueStore(),
    secretStore: createMemorySecretStore(),
    connectivity: createFixedConnectivity(false),
    device: {
      platform: 'ios',
      appVersion: '1.0.0',
      createUuid: randomUUID,
      uses24HourClock: () => true,
      playTapHaptic: jest.fn(),
      openSystemSettings: jest.fn(async () => undefined),
      applyTheme: jest.fn(),
    },
    DateTimePicker: TestDateTimePicker,
    pushGateway: createFakePushGateway({ pushToken: null }),
    periodicTask: createFakePeriodicTask(),
    imageSource: createTestImageSource(),
    fileSharer: { shareFile: jest.fn(async () => undefined) },
    reportError: jest.fn(),
    ...overrides,
  }
}

export function createFixedConnectivity(isOnline: boolean): Services['connectivity'] {
  return {
    subscribe(listener) {
      listener(isOnline)
      return () => undefined
    },
  }
}

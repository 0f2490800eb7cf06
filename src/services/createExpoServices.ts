import AsyncStorage from '@react-native-async-storage/async-storage'

import { AndroidDateTimePicker } from './AndroidDateTimePicker'
import { expoDevice } from './expoDevice'
import { expoFileSharer } from './expoFileSharer'
import { expoImageSource } from './expoImageSource'
import { expoPeriodicTask } from './expoPeriodicTask'
import { createExpoPushGateway } from './expoPushGateway'
import { expoSecretStore } from './expoSecretStore'
import { IosDateTimePicker } from './IosDateTimePicker'
import { createNetInfoConnectivity } from './netInfoConnectivity'
import { createSentryErrorReporter } from './sentryErrorReporter'
import type { Services } from './services'

export function createExpoServices({ apiBaseUrl, sentryDsn }: { apiBaseUrl: string; sentryDsn?: string }): Services {
  return {
    apiBaseUrl,
    reportError: createSentryErrorReporter(sentryDsn),
    keyValueStore: AsyncStorage,
    secretStore: expoSecretStore,
    connectivity: createNetInfoConnectivity(apiBaseUrl),
    device: expoDevice,
    DateTimePicker: expoDevice.platform === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    pushGateway: createExpoPushGateway(),
    periodicTask: expoPeriodicTask,
    imageSource: expoImageSource,
    fileSharer: expoFileSharer,
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Services } from '../../src/services/services'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { createBrowserConnectivity } from './createBrowserConnectivity'
import { createBrowserDevice } from './createBrowserDevice'
import { createBrowserFileSharer } from './createBrowserFileSharer'
import { createBrowserImageSource } from './createBrowserImageSource'
import { createBrowserSecretStore } from './createBrowserSecretStore'
import { createFakePeriodicTask } from './createFakePeriodicTask'
import { createFakePushGateway } from './createFakePushGateway'

function createStandIns() {
  return {
    secretStore: createBrowserSecretStore(),
    connectivity: createBrowserConnectivity(),
    device: createBrowserDevice(),
    pushGateway: createFakePushGateway(),
    periodicTask: createFakePeriodicTask(),
    imageSource: createBrowserImageSource(),
    fileSharer: createBrowserFileSharer(),
  }
}

declare global {
  interface Window {
    /** Lets the browser console and the end-to-end tests inspect and drive the stand-ins. */
    standIns: ReturnType<typeof createStandIns>
    /** The end-to-end tests set this to their own API before the app loads. */
    previewApiBaseUrl?: string
  }
}

export function createBrowserServices(apiBaseUrl: string): Services {
  window.standIns = createStandIns()
  return {
    ...window.standIns,
    apiBaseUrl,
    keyValueStore: AsyncStorage,
    DateTimePicker: BrowserDateTimePicker,
    reportError: (error) => window.reportError(error),
  }
}

import Constants from 'expo-constants'
import { Platform } from 'react-native'

import { startApp } from '../src/app/startApp'
import { createExpoServices } from '../src/services/createExpoServices'
import type { Services } from '../src/services/services'
import { DEV_API_PORT } from './apiPort'
import { createBrowserServices } from './standIns/createBrowserServices'

/** The API runs on the computer that served this bundle, so a phone on the same network needs no setting. */
function createDevServices(): Services {
  if (Platform.OS === 'web') {
    return createBrowserServices(window.previewApiBaseUrl ?? `http://${window.location.hostname}:${DEV_API_PORT}`)
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`)
  return createExpoServices({ apiBaseUrl: `http://${hostname}:${DEV_API_PORT}` })
}

startApp(createDevServices())

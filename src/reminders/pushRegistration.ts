import { z } from 'zod'

import { createApiClient } from '../api/apiClient'
import { isRequestFailure } from '../api/errors'
import { registerDevice, unregisterDevice } from '../api/generated/sdk.gen'
import { createSerialRunner } from '../common/createSerialRunner'
import type { Services } from '../services/services'
import { createDocumentStore } from '../storage/documentStore'
import type { UserSession } from '../sync/userSession'

const DEVICE_ID_DOCUMENT = 'id'

function readDeviceId({ keyValueStore }: Services): Promise<string | null> {
  return createDocumentStore(keyValueStore, 'device').read(DEVICE_ID_DOCUMENT, z.uuid())
}

async function createDeviceId({ keyValueStore, device }: Services): Promise<string> {
  const deviceId = device.createUuid()
  await createDocumentStore(keyValueStore, 'device').write(DEVICE_ID_DOCUMENT, deviceId)
  return deviceId
}

function reportUnexpectedError({ reportError }: Services, error: unknown): void {
  if (!isRequestFailure(error)) reportError(error)
}

/** Returns a function that uploads the push token unless this session already has. It never rejects. */
export function createPushTokenUploader(services: Services, getUserSession: () => UserSession | null) {
  const uploadedTokenBySession = new WeakMap<UserSession, string>()

  const uploadPushToken = createSerialRunner(async () => {
    const userSession = getUserSession()
    if (!userSession) return
    const pushToken = await services.pushGateway.register()
    if (!pushToken || uploadedTokenBySession.get(userSession) === pushToken) return
    const deviceId = (await readDeviceId(services)) ?? (await createDeviceId(services))
    const body = { pushToken, platform: services.device.platform }
    await registerDevice({ client: userSession.client, path: { deviceId }, body })
    uploadedTokenBySession.set(userSession, pushToken)
  })

  return (): Promise<void> => uploadPushToken().catch((error: unknown) => reportUnexpectedError(services, error))
}

/** Starts removing this device from the server and resolves without waiting for the network. It never rejects. */
export async function startUnregisteringDevice(services: Services, { authorize }: UserSession): Promise<void> {
  try {
    const deviceId = await readDeviceId(services)
    if (!deviceId) return
    // The request outlives the session, so it holds its own copy of the access token.
    const accessToken = await authorize(async (token) => token)
    const client = createApiClient(services.apiBaseUrl, (send) => send(accessToken))
    unregisterDevice({ client, path: { deviceId } }).catch((error: unknown) => reportUnexpectedError(services, error))
  } catch (error) {
    reportUnexpectedError(services, error)
  }
}

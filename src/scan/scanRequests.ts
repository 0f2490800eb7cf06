import type { ApiClient, Authorizer } from '../api/apiClient'
import { createResponseError, isRefusal, NetworkError, SessionEndedError } from '../api/errors'
import { cancelScan, getScan } from '../api/generated/sdk.gen'
import type { CreateScanData, OwnerType, ScanError, ScanJob, ScannedSlot } from '../api/generated/types.gen'
import { zApiError, zScanJob } from '../api/generated/zod.gen'
import type { ImageSource, PickedImage } from '../services/imageSource'

const SCAN_PATH: CreateScanData['url'] = '/scans'
const POLL_INTERVAL_MS = 600
const SCAN_TIMEOUT_MS = 60_000

export type ScanProgress = { phase: 'uploading'; sentFraction: number } | { phase: 'analysing' }

export type ScanOutcome =
  { kind: 'recognized'; scanId: string; slots: ScannedSlot[] } | { kind: 'failed'; error: ScanError }

type ScanServer = {
  apiBaseUrl: string
  authorize: Authorizer
  uploadImage: ImageSource['uploadImage']
}

type UploadRequest = {
  image: PickedImage
  target: OwnerType
  signal: AbortSignal
  onProgress(sentFraction: number): void
}

/** Resolves to the id of the job that analyses `image`. */
export function uploadScan(server: ScanServer, { image, target, signal, onProgress }: UploadRequest): Promise<string> {
  return server.authorize(async (accessToken) => {
    const { status, body } = await server
      .uploadImage(image, {
        url: server.apiBaseUrl + SCAN_PATH,
        fieldName: 'image',
        parameters: { target },
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress,
      })
      .catch((cause: unknown) => {
        throw new NetworkError('The image upload got no reply', { cause })
      })
    const json = parseJson(body)
    const job = zScanJob.safeParse(json).data
    if (!job) throw createResponseError(status, zApiError.safeParse(json).data)
    return job.id
  })
}

/** A proxy or captive portal replies with HTML. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

const isRunning = (job: ScanJob | null): boolean => !job || job.status === 'uploading' || job.status === 'analysing'

/** Returns the job's last known state once it has finished, `SCAN_TIMEOUT_MS` has passed or `signal` has aborted. */
async function pollJob(client: ApiClient, scanId: string, signal: AbortSignal): Promise<ScanJob | null> {
  const deadline = Date.now() + SCAN_TIMEOUT_MS
  let job: ScanJob | null = null
  let isLastAttempt = false
  while (isRunning(job) && !isLastAttempt && !signal.aborted) {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
    // One request starts after the deadline, so that a job that finished while the app was suspended is not lost.
    isLastAttempt = Date.now() >= deadline
    try {
      job = await getScan({ client, path: { scanId } })
    } catch (error) {
      if (isLastAttempt || isRefusal(error) || error instanceof SessionEndedError) throw error
    }
  }
  return job
}

/** Waits for the job's slots. After `signal` aborts, it deletes the job and resolves to null. */
export async function waitForScan(client: ApiClient, scanId: string, signal: AbortSignal): Promise<ScanOutcome | null> {
  const job = await pollJob(client, scanId, signal)
  if (signal.aborted) {
    await cancelScan({ client, path: { scanId } })
    return null
  }
  if (job?.resultJson) return { kind: 'recognized', scanId, slots: job.resultJson.slots }
  return { kind: 'failed', error: job?.error ?? 'timeout' }
}

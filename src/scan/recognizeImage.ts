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
  client: ApiClient
  authorize: Authorizer
  uploadImage: ImageSource['uploadImage']
}

type ScanRequest = {
  image: PickedImage
  target: OwnerType
  signal: AbortSignal
  onProgress(progress: ScanProgress): void
}

async function createJob(server: ScanServer, { image, target, signal, onProgress }: ScanRequest): Promise<ScanJob> {
  return server.authorize(async (accessToken) => {
    const { status, body } = await server
      .uploadImage(image, {
        url: server.apiBaseUrl + SCAN_PATH,
        fieldName: 'image',
        parameters: { target },
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress: (sentFraction) => onProgress({ phase: 'uploading', sentFraction }),
      })
      .catch((cause: unknown) => {
        throw new NetworkError('The image upload got no reply', { cause })
      })
    const json = parseJson(body)
    const job = zScanJob.safeParse(json).data
    if (!job) throw createResponseError(status, zApiError.safeParse(json).data)
    return job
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

const isRunning = ({ status }: ScanJob): boolean => status === 'uploading' || status === 'analysing'

/** Returns the job's last known state once it has finished, `SCAN_TIMEOUT_MS` has passed or `signal` has aborted. */
async function pollJob(client: ApiClient, createdJob: ScanJob, signal: AbortSignal): Promise<ScanJob> {
  const deadline = Date.now() + SCAN_TIMEOUT_MS
  let job = createdJob
  let isLastAttempt = false
  while (isRunning(job) && !isLastAttempt && !signal.aborted) {
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
    // One request starts after the deadline, so that a job that finished while the app was suspended is not lost.
    isLastAttempt = Date.now() >= deadline
    try {
      job = await getScan({ client, path: { scanId: job.id } })
    } catch (error) {
      if (isLastAttempt || isRefusal(error) || error instanceof SessionEndedError) throw error
    }
  }
  return job
}

/** Uploads the image and waits for its slots. After `signal` aborts, it deletes the job and resolves to null. */
export async function recognizeImage(server: ScanServer, request: ScanRequest): Promise<ScanOutcome | null> {
  const { client } = server
  const createdJob = await createJob(server, request)
  request.onProgress({ phase: 'analysing' })
  const job = await pollJob(client, createdJob, request.signal)

  if (request.signal.aborted) {
    await cancelScan({ client, path: { scanId: job.id } })
    return null
  }
  if (job.resultJson) return { kind: 'recognized', scanId: job.id, slots: job.resultJson.slots }
  return { kind: 'failed', error: job.error ?? 'timeout' }
}

import { useEffect, useRef, useState } from 'react'

import { isRequestFailure } from '../api/errors'
import type { OwnerType } from '../api/generated/types.gen'
import type { ImageOrigin, PickedImage } from '../services/imageSource'
import { useServices } from '../services/ServicesContext'
import { useUserSession } from '../sync/UserSessionContext'
import { deleteRunningScan, writeRunningScan } from './runningScan'
import {
  describeScanRequestError,
  FAILURE_BY_SCAN_ERROR,
  type ScanFailure,
  UNOPENABLE_IMAGE_FAILURE,
} from './scanFailure'
import { type ScanOutcome, type ScanProgress, uploadScan, waitForScan } from './scanRequests'

export type ScanState =
  | { phase: 'capturing'; openOrigin?: ImageOrigin; deniedOrigin?: ImageOrigin }
  | (ScanProgress & { image: PickedImage })
  | { phase: 'failed'; failure: ScanFailure; image: PickedImage | null }

export type RecognizedScan = Extract<ScanOutcome, { kind: 'recognized' }> & { image: PickedImage }

type ScanFlow = {
  state: ScanState
  pickAndScanImage(origin: ImageOrigin): Promise<void>
  /** With `runningScanId`, `image` is uploaded already. */
  scanImage(image: PickedImage, runningScanId?: string): Promise<void>
  /** Cancels the running scan, if any, and returns to capturing. */
  resetScan(): void
}

export function useScanFlow(target: OwnerType, onRecognized: (scan: RecognizedScan) => void): ScanFlow {
  const { apiBaseUrl, imageSource, reportError } = useServices()
  const { client, authorize, localDocuments } = useUserSession()
  const [state, setState] = useState<ScanState>({ phase: 'capturing' })
  const abortController = useRef<AbortController | null>(null)
  useEffect(() => () => abortController.current?.abort(), [])

  function startAttempt(): AbortSignal {
    abortController.current?.abort()
    abortController.current = new AbortController()
    return abortController.current.signal
  }

  async function scanImage(image: PickedImage, runningScanId?: string): Promise<void> {
    const signal = startAttempt()
    function showProgress(progress: ScanProgress): void {
      if (!signal.aborted) setState({ ...progress, image })
    }

    function uploadImage(): Promise<string> {
      const onProgress = (sentFraction: number): void => showProgress({ phase: 'uploading', sentFraction })
      onProgress(0)
      const server = { apiBaseUrl, authorize, uploadImage: imageSource.uploadImage }
      return uploadScan(server, { image, target, signal, onProgress })
    }

    try {
      const scanId = runningScanId ?? (await uploadImage())
      showProgress({ phase: 'analysing' })
      await writeRunningScan(localDocuments, { scanId, image }).catch(reportError)
      const outcome = await waitForScan(client, scanId, signal)
      if (!outcome) return
      if (outcome.kind === 'failed') {
        setState({ phase: 'failed', failure: FAILURE_BY_SCAN_ERROR[outcome.error], image })
        return
      }
      // A full disk costs the review its photo, but not its classes.
      await imageSource.storeImage(outcome.scanId, image).catch(reportError)
      if (!signal.aborted) onRecognized({ ...outcome, image })
    } catch (error) {
      if (signal.aborted) return
      if (!isRequestFailure(error)) reportError(error)
      setState({ phase: 'failed', failure: describeScanRequestError(error), image })
    } finally {
      deleteRunningScan(localDocuments).catch(reportError)
    }
  }

  async function pickAndScanImage(origin: ImageOrigin): Promise<void> {
    const signal = startAttempt()
    setState({ phase: 'capturing', openOrigin: origin })
    const result = await imageSource.pickImage(origin).catch(() => null)
    if (signal.aborted) return
    if (!result) setState({ phase: 'failed', failure: UNOPENABLE_IMAGE_FAILURE, image: null })
    else if (result.kind === 'picked') await scanImage(result.image)
    else setState({ phase: 'capturing', deniedOrigin: result.kind === 'denied' ? origin : undefined })
  }

  function resetScan(): void {
    abortController.current?.abort()
    setState({ phase: 'capturing' })
  }

  return { state, pickAndScanImage, scanImage, resetScan }
}

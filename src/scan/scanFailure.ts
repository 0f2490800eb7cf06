import { describeError } from '../api/describeError'
import { hasErrorCode, NetworkError } from '../api/errors'
import type { ScanError } from '../api/generated/types.gen'

export type ScanFailure = {
  kind: 'offline' | 'limitReached' | 'unreadable' | 'interrupted'
  title: string
  message: string
}

const FAILURE_TITLE = "Couldn't read this timetable"

export const OFFLINE_FAILURE: ScanFailure = {
  kind: 'offline',
  title: 'Scanning needs internet',
  message: 'Connect to Wi-Fi or mobile data to scan, or enter your classes yourself.',
}

export const UNOPENABLE_IMAGE_FAILURE: ScanFailure = {
  kind: 'unreadable',
  title: FAILURE_TITLE,
  message: "That photo couldn't be opened. Try another one.",
}

export const FAILURE_BY_SCAN_ERROR: Record<ScanError, ScanFailure> = {
  unreadable: {
    kind: 'unreadable',
    title: FAILURE_TITLE,
    message: 'No classes were found. Try a sharper photo that shows the whole timetable, with its days and times.',
  },
  timeout: {
    kind: 'interrupted',
    title: FAILURE_TITLE,
    message: 'Reading it took more than a minute. Your photo is still here, so you can try again.',
  },
  internal: {
    kind: 'interrupted',
    title: FAILURE_TITLE,
    message: 'Something went wrong on our side. Your photo is still here, so you can try again.',
  },
}

export function describeScanRequestError(error: unknown): ScanFailure {
  const message = describeError(error)
  if (error instanceof NetworkError) return { ...OFFLINE_FAILURE, message }
  if (hasErrorCode(error, 'scan_limit_reached')) return { kind: 'limitReached', title: 'No scans left today', message }
  const isImageRefused = hasErrorCode(error, 'invalid_image') || hasErrorCode(error, 'image_too_large')
  return { kind: isImageRefused ? 'unreadable' : 'interrupted', title: FAILURE_TITLE, message }
}

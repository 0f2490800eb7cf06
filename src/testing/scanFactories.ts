import { randomUUID } from 'node:crypto'

import type { ScanJob, ScannedSlot, Timetable } from '../api/generated/types.gen'
import { createScanDraft } from '../scan/createScanDraft'
import type { ReviewDraft } from '../scan/reviewDraft'
import { buildTimetable } from './factories'

export const SCAN_ID = '00000000-0000-4000-8000-000000000003'

/** Operating Systems on Monday 10:00–11:00, like `buildSlot`. */
export function buildScannedSlot(fields: Partial<ScannedSlot> = {}): ScannedSlot {
  return {
    weekday: 1,
    start: '10:00',
    end: '11:00',
    period: null,
    subject: 'Operating Systems',
    code: null,
    room: null,
    teacher: null,
    group: null,
    needsReview: false,
    boundingBox: { x: 0.25, y: 0.5, width: 0.25, height: 0.25 },
    ...fields,
  }
}

export function buildScanJob(fields: Partial<ScanJob> = {}): ScanJob {
  const createdAt = '2027-01-11T15:20:00.000Z'
  return { id: SCAN_ID, target: 'section', status: 'analysing', resultJson: null, error: null, createdAt, ...fields }
}

export function buildScanDraft(slots: Partial<ScannedSlot>[], timetable: Timetable = buildTimetable()): ReviewDraft {
  const scan = { id: SCAN_ID, photoWidth: 1600, photoHeight: 900 }
  return createScanDraft(timetable, scan, slots.map(buildScannedSlot), randomUUID)
}

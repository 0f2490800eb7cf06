import { z } from 'zod'

import { zAccount, zAttendanceRecord, zTimetable } from '../api/generated/zod.gen'
import type { DocumentStore } from '../storage/documentStore'
import { EMPTY_RECORD_INDEX, putRecords } from './recordIndex'
import type { Snapshot } from './snapshot'

// Android cannot read a value above about 2 MB, so each timetable and each month of records has its own document.
const MANIFEST_NAME = 'manifest'
const getTimetableName = (timetableId: string): string => `timetable/${timetableId}`
const getMonthName = (month: string): string => `records/${month}`

const manifestSchema = z.object({
  cursor: z.string(),
  account: zAccount,
  timetableIds: z.array(z.string()),
  months: z.array(z.string()),
})
const monthSchema = z.array(zAttendanceRecord)

const isComplete = <Value>(values: (Value | null)[]): values is Value[] => !values.includes(null)

/** Resolves to null when any part is missing or corrupt, so that the next sync requests a full snapshot. */
export async function loadSnapshot(documents: DocumentStore): Promise<Snapshot | null> {
  const manifest = await documents.read(MANIFEST_NAME, manifestSchema)
  if (!manifest) return null
  const [timetables, months] = await Promise.all([
    documents.readMany(manifest.timetableIds.map(getTimetableName), zTimetable),
    documents.readMany(manifest.months.map(getMonthName), monthSchema),
  ])
  if (!isComplete(timetables) || !isComplete(months)) return null
  const records = putRecords(EMPTY_RECORD_INDEX, months.flat())
  return { cursor: manifest.cursor, account: manifest.account, timetables, records }
}

/** Writes the parts of `snapshot` that differ from `storedSnapshot`. */
export async function saveSnapshot(
  documents: DocumentStore,
  snapshot: Snapshot,
  storedSnapshot: Snapshot | null,
): Promise<void> {
  const changedTimetables = snapshot.timetables.filter((timetable) => !storedSnapshot?.timetables.includes(timetable))
  const changedMonths = [...snapshot.records].filter(
    ([month, records]) => records !== storedSnapshot?.records.get(month),
  )
  const manifest: z.infer<typeof manifestSchema> = {
    cursor: snapshot.cursor,
    account: snapshot.account,
    timetableIds: snapshot.timetables.map((timetable) => timetable.id),
    months: [...snapshot.records.keys()],
  }
  await documents.writeMany([
    ...changedTimetables.map((timetable): [string, unknown] => [getTimetableName(timetable.id), timetable]),
    ...changedMonths.map(([month, records]): [string, unknown] => [getMonthName(month), [...records.values()]]),
    // Last, so that an interrupted write leaves the old cursor, from which the same changes are fetched again.
    [MANIFEST_NAME, manifest],
  ])
}

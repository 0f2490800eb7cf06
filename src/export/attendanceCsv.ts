import { unparse } from 'papaparse'

import { formatHint, STATUS_LABELS } from '../attendance/attendanceText'
import { type RecordExclusion, selectFindRecordExclusion } from '../attendance/recordExclusion'
import {
  selectAttendanceBySubjectId,
  selectSubjectIndex,
  type SubjectAttendance,
} from '../attendance/subjectAttendance'
import { joinDetails } from '../common/text'
import { listRecords } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { formatDate } from '../time/format'

// Without a byte order mark, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF'
// The library's own pattern misses a formula that holds a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/

function serializeCsv(fields: string[], data: unknown[][]): string {
  return BYTE_ORDER_MARK + unparse({ fields, data }, { escapeFormulae: FORMULA_PREFIX, quotes: true })
}

function describeTimetable({ account, timetables }: StudentData, timetableId: string | undefined): string {
  const label = account.enrollments.find((enrollment) => enrollment.timetableId === timetableId)?.label
  const archivedOn = timetables.find(({ id }) => id === timetableId)?.archivedOn
  return joinDetails(label ?? 'Personal timetable', archivedOn && `until ${formatDate(archivedOn, 'withYear')}`)
}

function describeExclusion(exclusion: RecordExclusion): string {
  if (exclusion.kind === 'holiday') return `Holiday: ${exclusion.holiday.name}`
  return exclusion.kind === 'cancelledClass' ? 'Class called off' : 'Before the college record'
}

/** One row for each marked class, oldest first. */
export function createRecordsCsv(data: StudentData): string {
  const subjectById = selectSubjectIndex(data)
  const attendanceBySubjectId = selectAttendanceBySubjectId(data)
  const findExclusion = selectFindRecordExclusion(data)
  const rows = listRecords(data.records)
    .sort((first, second) => (first.date + first.start < second.date + second.start ? -1 : 1))
    .flatMap((record) => {
      const subject = subjectById.get(record.subjectId)
      if (!record.status || !subject) return []
      const exclusion = findExclusion(record)
      const isCounted = !exclusion && record.status !== 'cancelled'
      return [
        [
          record.date,
          record.start,
          record.end,
          subject.name,
          subject.code,
          STATUS_LABELS[record.status],
          isCounted ? 'Yes' : 'No',
          exclusion && describeExclusion(exclusion),
          describeTimetable(data, attendanceBySubjectId.get(subject.id)?.timetableId),
        ],
      ]
    })
  return serializeCsv(['Date', 'Start', 'End', 'Subject', 'Code', 'Status', 'Counted', 'Note', 'Timetable'], rows)
}

export function listSubjectsWithTotals(data: StudentData): SubjectAttendance[] {
  return [...selectAttendanceBySubjectId(data).values()].filter(({ heldCount }) => heldCount > 0)
}

/** One row for each subject that has counted classes, with its baseline included. */
export function createTotalsCsv(data: StudentData): string {
  const rows = listSubjectsWithTotals(data).map(
    ({ subject, presentCount, heldCount, attendancePercent, hint, timetableId }) => [
      subject.name,
      subject.code,
      presentCount,
      heldCount,
      attendancePercent,
      formatHint(hint),
      describeTimetable(data, timetableId),
    ],
  )
  return serializeCsv(['Subject', 'Code', 'Attended', 'Held', 'Percent', 'Hint', 'Timetable'], rows)
}

import { formatClassCount, formatCount } from '../common/text'
import type { TextFile } from '../services/fileSharer'
import { listRecords } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate } from '../time/calendar'
import { formatDateRange } from '../time/format'
import { listOccurrences } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { createRecordsCsv, createTotalsCsv, listSubjectsWithTotals } from './attendanceCsv'
import { createTimetableCalendar, getCalendarRange } from './timetableCalendar'

export type ExportOption = {
  title: string
  /** What the file would hold; null when it would be empty. */
  contents: string | null
  createFile(createdAt: Date): TextFile
}

export function getExportOptions(
  data: StudentData,
  today: LocalDate,
): Record<'totals' | 'records' | 'calendar', ExportOption> {
  const subjectCount = listSubjectsWithTotals(data).length
  const recordCount = listRecords(data.records).filter(({ status }) => status !== null).length
  const schedule = selectSchedule(data)
  const range = getCalendarRange(schedule.timetable, today)
  const occurrences = listOccurrences(schedule, ...range)

  return {
    totals: {
      title: 'Totals by subject',
      contents: subjectCount > 0 ? `${formatCount(subjectCount, 'subject')} with percentages` : null,
      createFile: () => ({
        name: `attendance-totals-${today}.csv`,
        mimeType: 'text/csv',
        content: createTotalsCsv(data),
      }),
    },
    records: {
      title: 'Every marked class',
      contents: recordCount > 0 ? `${formatClassCount(recordCount)} with date and status` : null,
      createFile: () => ({ name: `attendance-${today}.csv`, mimeType: 'text/csv', content: createRecordsCsv(data) }),
    },
    calendar: {
      title: 'Calendar file',
      contents: occurrences.length > 0 ? `${formatClassCount(occurrences.length)}, ${formatDateRange(...range)}` : null,
      createFile: (createdAt) => ({
        name: `timetable-${today}.ics`,
        mimeType: 'text/calendar',
        content: createTimetableCalendar(occurrences, createdAt),
      }),
    },
  }
}

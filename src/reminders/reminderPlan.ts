import dayjs from 'dayjs'

import type { Account } from '../api/generated/types.gen'
import { formatHint } from '../attendance/attendanceText'
import { isOccurrenceMarked } from '../attendance/classRecord'
import { selectAttendanceBySubjectId } from '../attendance/subjectAttendance'
import { joinDetails } from '../common/text'
import type { Reminder } from '../services/pushGateway'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import type { StudentData } from '../sync/snapshot'
import { addDays, type LocalDate, toInstant, toLocalDateTime } from '../time/calendar'
import type { TimeFormat } from '../time/format'
import { getDaySchedule, listOccurrences, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { createReminderId } from './reminderId'

export const REMINDER_WINDOW_DAYS = 7
/** iOS keeps at most 64 pending notifications. */
export const MAX_PENDING_COUNT = 60
export const MAX_LEAD_MINUTES = 120
export const MS_PER_MINUTE = 60_000

export type PlannedReminder = Reminder & { occurrence: Occurrence }

type Trigger = Pick<PlannedReminder, 'kind' | 'fireAt' | 'occurrence'>

const compareByFireTime = (first: Trigger, second: Trigger): number => first.fireAt - second.fireAt

function isReminded(account: Account, { subject }: Occurrence): boolean {
  return account.settings.remindersOn && !getSubjectPreference(account, subject.id).isMuted
}

function createStartTrigger(account: Account, occurrence: Occurrence): Trigger {
  const leadMinutes = getSubjectPreference(account, occurrence.subject.id).leadMin ?? account.settings.defaultLeadMin
  const startMs = toInstant({ date: occurrence.date, time: occurrence.start }).getTime()
  return { kind: 'classStart', fireAt: startMs - leadMinutes * MS_PER_MINUTE, occurrence }
}

function createEndTrigger(occurrence: Occurrence): Trigger {
  return { kind: 'classEnd', fireAt: toInstant({ date: occurrence.date, time: occurrence.end }).getTime(), occurrence }
}

function createReminder(trigger: Trigger, data: StudentData, timeFormat: TimeFormat): PlannedReminder {
  const { kind, fireAt, occurrence } = trigger
  const { subject, start, room } = occurrence
  const attendance = selectAttendanceBySubjectId(data).get(subject.id)
  // A notification can be late or be read late, so its text gives the time of day and no countdown.
  const body =
    kind === 'classStart'
      ? joinDetails(`Starts at ${timeFormat.formatTime(start)}`, room, attendance && formatHint(attendance.hint))
      : joinDetails('Were you there?', timeFormat.formatTimeRange(occurrence))
  return { ...trigger, id: createReminderId(kind, occurrence, fireAt), title: subject.name, body }
}

/** Lists the notifications that should be pending at `nowMs`, earliest first. */
export function buildReminderPlan(data: StudentData, nowMs: number, timeFormat: TimeFormat): PlannedReminder[] {
  const { account } = data
  if (account.timetableId === null) return []
  const windowEndMs = dayjs(nowMs).add(REMINDER_WINDOW_DAYS, 'day').valueOf()
  const selectWithinWindow = (triggers: Trigger[]): Trigger[] =>
    triggers.filter(({ fireAt }) => nowMs < fireAt && fireAt <= windowEndMs).sort(compareByFireTime)

  const today = toLocalDateTime(new Date(nowMs)).date
  // A class on the day after the window can have its reminder before midnight.
  const lastDate = addDays(today, REMINDER_WINDOW_DAYS + 1)
  const occurrences = listOccurrences(selectSchedule(data), today, lastDate).filter((occurrence) =>
    isReminded(account, occurrence),
  )
  const promptedOccurrences = account.settings.classEndPromptOn
    ? occurrences.filter((occurrence) => !isOccurrenceMarked(data, occurrence))
    : []

  const triggersByPriority = [
    ...selectWithinWindow(occurrences.map((occurrence) => createStartTrigger(account, occurrence))),
    ...selectWithinWindow(promptedOccurrences.map(createEndTrigger)),
  ]
  return triggersByPriority
    .slice(0, MAX_PENDING_COUNT)
    .sort(compareByFireTime)
    .map((trigger) => createReminder(trigger, data, timeFormat))
}

/** Counts the class reminders that `date` would have without its holiday. */
export function countSilencedReminders(data: StudentData, date: LocalDate): number {
  const { clearedOccurrences } = getDaySchedule(selectSchedule(data), date)
  return clearedOccurrences.filter((occurrence) => isReminded(data.account, occurrence)).length
}

import type { Account } from '../api/generated/types.gen'
import { formatCount, joinDetails } from '../common/text'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { addDays, type LocalDate, toLocalDateTime } from '../time/calendar'
import { formatDate, formatDuration, type TimeFormat } from '../time/format'
import type { PlannedReminder } from './reminderPlan'

/** "10 min before class". */
export function formatLeadTime(leadMinutes: number): string {
  return leadMinutes === 0 ? 'When class starts' : `${formatDuration(leadMinutes)} before class`
}

/** "Next: Computer Networks at 11:05", with the day when it is not today. */
export function describeNextReminder(reminders: PlannedReminder[], today: LocalDate, timeFormat: TimeFormat): string {
  const next = reminders.find(({ kind }) => kind === 'classStart')
  if (!next) return 'No classes to remind you of this week'
  const { date, time } = toLocalDateTime(new Date(next.fireAt))
  const laterDay = date === addDays(today, 1) ? ' tomorrow' : ` on ${formatDate(date)}`
  return `Next: ${next.title}${date === today ? '' : laterDay} at ${timeFormat.formatTime(time)}`
}

/** "1 subject has its own time · 2 muted". */
export function describeSubjectOverrides(account: Account, subjectIds: string[]): string {
  const preferences = subjectIds.map((subjectId) => getSubjectPreference(account, subjectId))
  const mutedCount = preferences.filter(({ isMuted }) => isMuted).length
  const customCount = preferences.filter(({ isMuted, leadMin }) => !isMuted && leadMin !== null).length
  const summary = joinDetails(
    customCount > 0 && formatCount(customCount, 'subject has its own time', 'subjects have their own time'),
    mutedCount > 0 && `${mutedCount} muted`,
  )
  return summary || 'Change the time or mute a subject'
}

import type { Timetable } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import type { StudentData } from '../sync/snapshot'
import { includesGroup, type Schedule } from './schedule'
import { formatTermDates } from './termText'
import { listTimetableChanges, summarizeChanges, type TimetableChange } from './timetableChanges'
import { createDraft, type TimetableDraft } from './timetableDraft'

export type TimetableNotice = { title: string; summary: string; changes: TimetableChange[] }

/** Whether every edit of the followed timetable is the student's own, on whichever device it was made. */
export function selectIsSoleEditor({ account: { section, role } }: StudentData): boolean {
  return section === null || (role === 'maintainer' && section.maintainerCount === 1)
}

function createFollowedDraft(timetable: Timetable, schedule: Schedule): TimetableDraft {
  const { subjects, slots } = createDraft(timetable)
  return {
    subjects: subjects.filter(({ id }) => !schedule.hiddenSubjectIds.has(id)),
    slots: slots.filter(
      (slot) => includesGroup(schedule, slot.group) && !schedule.hiddenSubjectIds.has(slot.subjectId),
    ),
  }
}

/** Describes what changed since `acknowledged` in the classes that the student takes. Returns null when nothing did. */
export function getTimetableNotice(acknowledged: Timetable, schedule: Schedule): TimetableNotice | null {
  const { timetable } = schedule
  if (timetable.ownerId !== acknowledged.ownerId || timetable.version <= acknowledged.version) return null
  if (timetable.id !== acknowledged.id) {
    const summary = 'Attendance starts from zero. Your earlier figures are in Attendance, under earlier terms.'
    return { title: 'Your section has a new term', summary, changes: [] }
  }

  const changes = listTimetableChanges(
    createFollowedDraft(acknowledged, schedule),
    createFollowedDraft(timetable, schedule),
  )
  const termDates = formatTermDates(timetable)
  const termChange = termDates !== formatTermDates(acknowledged) && `Term: ${termDates ?? 'no dates'}`
  const summary = joinDetails(summarizeChanges(changes), termChange)
  return summary ? { title: 'Timetable updated', summary, changes } : null
}

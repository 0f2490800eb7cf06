import { createSelector } from 'reselect'

import type { Slot, Subject, Timetable } from '../api/generated/types.gen'
import { formatCount, joinDetails, normalizeName } from '../common/text'
import { doSlotsOverlap } from '../timetable/overlaps'
import { selectSchedule } from '../timetable/schedule'
import { listGroups, listWeeklySlots } from '../timetable/slots'
import { formatGroup } from '../timetable/slotText'
import { indexSubjects, listSubjects } from '../timetable/subjects'

export type GroupChoice = { name: string; subjectNames: string[]; isSelected: boolean }
export type SubjectChoice = { subject: Subject; isElective: boolean; isHidden: boolean }
export type ClassChoices = { groups: GroupChoice[]; subjects: SubjectChoice[]; hasChosenGroups: boolean }

function listSubjectsOfSlots(timetable: Timetable, slots: Slot[]): Subject[] {
  const subjectById = indexSubjects(timetable)
  const subjects = new Set(slots.map(({ subjectId }) => subjectById.get(subjectId)))
  return listSubjects(timetable).filter((subject) => subjects.has(subject))
}

/** Timetables do not flag electives. A subject counts as one when it is named so or runs alongside another. */
function listElectives(timetable: Timetable): Subject[] {
  const slots = listWeeklySlots(timetable)
  const subjectById = indexSubjects(timetable)
  const electiveSlots = slots.filter((slot) => {
    const subject = subjectById.get(slot.subjectId)
    const runsAlongside = (other: Slot): boolean =>
      subjectById.get(other.subjectId) !== subject && doSlotsOverlap(slot, other)
    return /elective/i.test(subject?.name ?? '') || slots.some(runsAlongside)
  })
  return listSubjectsOfSlots(timetable, electiveSlots)
}

/** Selects the groups and subjects among which the student chooses, with their current choice. */
export const selectClassChoices = createSelector(
  [selectSchedule],
  ({ timetable, groupKeys, hiddenSubjectIds }): ClassChoices => {
    const slots = listWeeklySlots(timetable)
    const electives = listElectives(timetable)
    const scheduledSubjects = listSubjectsOfSlots(timetable, slots)

    const groups = listGroups(timetable).map((name) => {
      const groupKey = normalizeName(name)
      const groupSlots = slots.filter(({ group }) => group !== null && normalizeName(group) === groupKey)
      const subjectNames = listSubjectsOfSlots(timetable, groupSlots).map((subject) => subject.name)
      return { name, subjectNames, isSelected: groupKeys?.has(groupKey) ?? false }
    })
    const subjects = listSubjects(timetable)
      .map((subject) => ({
        subject,
        isElective: electives.includes(subject),
        isHidden: hiddenSubjectIds.has(subject.id),
      }))
      .filter(({ subject, isHidden }) => isHidden || scheduledSubjects.includes(subject))
    return { groups, subjects, hasChosenGroups: groupKeys !== null }
  },
)

/** Returns the names of the selected groups after a tap on `toggledName`. */
export function toggleGroup(groups: GroupChoice[], toggledName: string): string[] {
  return groups
    .filter(({ name, isSelected }) => (name === toggledName ? !isSelected : isSelected))
    .map(({ name }) => name)
}

export function hasOpenChoices({ groups, subjects, hasChosenGroups }: ClassChoices): boolean {
  const electives = subjects.filter(({ isElective }) => isElective)
  const hasOpenElectives = electives.length > 0 && electives.every(({ isHidden }) => !isHidden)
  return (groups.length > 1 && !hasChosenGroups) || hasOpenElectives
}

/** "Group B2 · 1 subject hidden". */
export function summarizeChoices({ groups, subjects, hasChosenGroups }: ClassChoices): string {
  const selectedGroups = groups.filter(({ isSelected }) => isSelected).map(({ name }) => formatGroup(name))
  const hiddenCount = subjects.filter(({ isHidden }) => isHidden).length
  const groupSummary = hasChosenGroups ? selectedGroups.join(', ') || 'No group' : 'No group chosen yet'
  const summary = joinDetails(
    groups.length > 0 && groupSummary,
    hiddenCount > 0 && `${formatCount(hiddenCount, 'subject')} hidden`,
  )
  return summary || 'All classes shown'
}

import { createSelector, lruMemoize } from 'reselect'
import { shallow } from 'zustand/vanilla/shallow'

import type { Enrollment, Slot, Timetable } from '../api/generated/types.gen'
import { normalizeName } from '../common/text'
import type { StudentData } from '../sync/snapshot'
import { listGroups, listWeeklySlots } from './slots'

/** A timetable as one student follows it. */
export type Schedule = {
  timetable: Timetable
  /** The student's groups as `normalizeName` gives them; null shows every group. */
  groupKeys: ReadonlySet<string> | null
  hiddenSubjectIds: ReadonlySet<string>
}

export function createSchedule(
  timetable: Timetable,
  groups: readonly string[] | null = null,
  hiddenSubjectIds: readonly string[] = [],
): Schedule {
  const groupKeys = groups && new Set(groups.map(normalizeName))
  // After a rescan renames the groups, an old choice would hide every lab, so it counts as not yet made.
  const isObsolete =
    groupKeys !== null &&
    groupKeys.size > 0 &&
    !listGroups(timetable).some((group) => groupKeys.has(normalizeName(group)))
  return { timetable, groupKeys: isObsolete ? null : groupKeys, hiddenSubjectIds: new Set(hiddenSubjectIds) }
}

/** Whether the student attends the classes of `group`. Null stands for the whole section. */
export function includesGroup({ groupKeys }: Schedule, group: string | null): boolean {
  return group === null || groupKeys === null || groupKeys.has(normalizeName(group))
}

/** Lists the weekly slots of the student's groups. */
export function listFollowedSlots(schedule: Schedule): Slot[] {
  return listWeeklySlots(schedule.timetable).filter((slot) => includesGroup(schedule, slot.group))
}

/** Whether the timetable has groups among which the student has yet to choose. */
export function needsGroupChoice(schedule: Schedule): boolean {
  return schedule.groupKeys === null && listGroups(schedule.timetable).length > 1
}

/** Selects the timetable that the student follows now. It throws before onboarding, when there is none. */
export function selectTimetable({ account, timetables }: StudentData): Timetable {
  const timetable = timetables.find(({ id }) => id === account.timetableId)
  if (!timetable) throw new Error(`No timetable has timetableId=${account.timetableId}`)
  return timetable
}

export function selectEnrollment({ account }: StudentData): Enrollment {
  const enrollment = account.enrollments.find(({ timetableId }) => timetableId === account.timetableId)
  if (!enrollment) throw new Error(`No enrollment has timetableId=${account.timetableId}`)
  return enrollment
}

/** Maintainers edit their section's timetable, and everyone edits their personal one. */
export function selectCanEditTimetable({ account }: StudentData): boolean {
  return account.section === null || account.role === 'maintainer'
}

const selectHiddenSubjectIds = createSelector(
  [(data: StudentData) => data.account.subjectPreferences],
  (preferences) => preferences.filter(({ isHidden }) => isHidden).map(({ subjectId }) => subjectId),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallow } },
)

export const selectSchedule = createSelector(
  [selectTimetable, (data: StudentData) => selectEnrollment(data).groups, selectHiddenSubjectIds],
  createSchedule,
)

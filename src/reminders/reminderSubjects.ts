import { createSelector } from 'reselect'

import { selectSchedule } from '../timetable/schedule'
import { indexSubjects, listSubjects } from '../timetable/subjects'

/** Selects the subjects that can have a reminder from `today` on: those with a class left that are not hidden. */
export const selectRemindableSubjects = createSelector(
  [selectSchedule, (_data, today: string) => today],
  ({ timetable, hiddenSubjectIds }, today) => {
    const remainingSlots = timetable.slots.filter(({ validUntil }) => validUntil === null || today < validUntil)
    const taughtIds = new Set(remainingSlots.map(({ subjectId }) => indexSubjects(timetable).get(subjectId)?.id))
    return listSubjects(timetable).filter(({ id }) => taughtIds.has(id) && !hiddenSubjectIds.has(id))
  },
)

import type { Slot, Subject, Timetable } from '../api/generated/types.gen'
import { WEEKDAYS } from '../time/calendar'
import { compareByTime, listWeeklySlots } from '../timetable/slots'
import { indexSubjects } from '../timetable/subjects'

export type PreviewClass = { slot: Slot; subject: Subject }

export type WeekPreview = {
  days: { weekday: number; classes: PreviewClass[] }[]
  classCount: number
  subjectCount: number
}

/** Lists a timetable's weekly classes, for every group, by weekday. */
export function createWeekPreview(timetable: Timetable): WeekPreview {
  const subjectById = indexSubjects(timetable)
  const classes = listWeeklySlots(timetable)
    .sort(compareByTime)
    .flatMap((slot) => {
      const subject = subjectById.get(slot.subjectId)
      return subject ? { slot, subject } : []
    })

  return {
    days: WEEKDAYS.map((weekday) => ({ weekday, classes: classes.filter(({ slot }) => slot.weekday === weekday) })),
    classCount: classes.length,
    subjectCount: new Set(classes.map(({ subject }) => subject)).size,
  }
}

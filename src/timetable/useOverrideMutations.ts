import { deleteDayOverride, deleteSlotOverride, putDayOverride, putSlotOverride } from '../api/generated/sdk.gen'
import type { SlotOverrideRequest } from '../api/generated/types.gen'
import { useStudentData } from '../sync/UserSessionContext'
import { getWeekday, type LocalDate } from '../time/calendar'
import type { Occurrence } from './occurrences'
import { selectTimetable } from './schedule'
import { useTimetableMutation } from './useTimetableMutation'

/** Its variable is the new override, or null to restore the usual class. */
export function useSlotOverrideMutation({ slotId, date }: Occurrence) {
  const path = { timetableId: useStudentData(selectTimetable).id, slotId, date }
  return useTimetableMutation((client, body: SlotOverrideRequest | null) =>
    body ? putSlotOverride({ client, path, body }) : deleteSlotOverride({ client, path }),
  )
}

/** Its variable is the weekday to follow. The date's own weekday restores the usual day. */
export function useDayOverrideMutation(date: LocalDate) {
  const path = { timetableId: useStudentData(selectTimetable).id, date }
  return useTimetableMutation((client, weekday: number) =>
    weekday === getWeekday(date)
      ? deleteDayOverride({ client, path })
      : putDayOverride({ client, path, body: { weekday } }),
  )
}

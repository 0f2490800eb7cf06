import { useState } from 'react'

import type { Timetable } from '../api/generated/types.gen'
import { getWeekday } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { Banner } from '../ui/Banner'
import { ErrorMessage } from '../ui/ErrorMessage'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { DayChangeRow } from './DayChangeRow'
import { ExtraClassSheet } from './ExtraClassSheet'
import { FollowWeekdaySheet } from './FollowWeekdaySheet'
import type { DaySchedule } from './occurrences'
import { listAllOccurrences } from './timetableView'
import { useDayOverrideMutation } from './useOverrideMutations'

/** The classes of `day` with every one-off change that an editor can make to it. */
export function DayChangeList({ timetable, day }: { timetable: Timetable; day: DaySchedule }) {
  const [openSheet, setOpenSheet] = useState<'extraClass' | 'weekday' | null>(null)
  const undoMutation = useDayOverrideMutation(day.date)
  const occurrences = listAllOccurrences(day)
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      {day.followedWeekday !== null && (
        <Banner
          icon="swap-horizontal"
          message={`Follows ${formatWeekday(day.followedWeekday)}'s timetable`}
          action={{ label: 'Undo', onPress: () => undoMutation.mutate(getWeekday(day.date)) }}
        />
      )}
      {undoMutation.errorMessage ? <ErrorMessage message={undoMutation.errorMessage} /> : null}
      <SectionLabel
        title={
          occurrences.length > 0 ? 'Tap a class to cancel it or change its room or time' : 'No classes on this day'
        }
      />
      {occurrences.length > 0 && (
        <RowGroup>
          {occurrences.map((occurrence) => {
            const slot = timetable.slots.find(({ id }) => id === occurrence.slotId)
            return slot && <DayChangeRow key={slot.id} slot={slot} occurrence={occurrence} />
          })}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          icon="add"
          title="Add an extra class"
          subtitle="On this day only"
          onPress={() => setOpenSheet('extraClass')}
        />
        <ListRow
          icon="swap-horizontal"
          title="Follow another day"
          subtitle="Such as Monday's classes on a Saturday"
          onPress={() => setOpenSheet('weekday')}
        />
      </RowGroup>
      {openSheet === 'extraClass' && <ExtraClassSheet day={day} onClose={closeSheet} />}
      {openSheet === 'weekday' && <FollowWeekdaySheet day={day} onClose={closeSheet} />}
    </>
  )
}

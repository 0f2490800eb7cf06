import { useState } from 'react'

import { formatClassCount, joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { getWeekday, WEEKDAYS } from '../time/calendar'
import { formatDate, formatWeekday } from '../time/format'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import type { DaySchedule } from './occurrences'
import { selectTimetable } from './schedule'
import { listWeeklySlots } from './slots'
import { useDayOverrideMutation } from './useOverrideMutations'

export function FollowWeekdaySheet({ day, onClose }: { day: DaySchedule; onClose(): void }) {
  const weeklySlots = listWeeklySlots(useStudentData(selectTimetable))
  const ownWeekday = getWeekday(day.date)
  const [chosenWeekday, setChosenWeekday] = useState(day.followedWeekday ?? ownWeekday)
  const mutation = useDayOverrideMutation(day.date)

  const footer = (
    <>
      {mutation.errorMessage ? <ErrorMessage message={mutation.errorMessage} /> : null}
      <Button
        label={`Follow ${formatWeekday(chosenWeekday)}`}
        loading={mutation.isPending}
        onPress={() => mutation.mutate(chosenWeekday, { onSuccess: onClose })}
      />
    </>
  )

  return (
    <Sheet
      visible
      title="Follow another day"
      subtitle={`Which day's classes take place on ${formatDate(day.date, 'long')}?`}
      onClose={onClose}
      footer={footer}
    >
      <RowGroup>
        {WEEKDAYS.map((weekday) => ({
          weekday,
          classCount: weeklySlots.filter((slot) => slot.weekday === weekday).length,
        }))
          .filter(({ weekday, classCount }) => classCount > 0 || weekday === ownWeekday)
          .map(({ weekday, classCount }) => (
            <ListRow
              key={weekday}
              title={formatWeekday(weekday)}
              subtitle={joinDetails(formatClassCount(classCount), weekday === ownWeekday && 'as usual')}
              selection="radio"
              selected={weekday === chosenWeekday}
              onPress={() => setChosenWeekday(weekday)}
            />
          ))}
      </RowGroup>
    </Sheet>
  )
}

import type { Timetable } from '../api/generated/types.gen'
import { formatClassCount, formatCount, joinDetails } from '../common/text'
import { formatDate } from '../time/format'
import { useTimeFormat, useToday } from '../time/useClock'
import type { DaySchedule } from '../timetable/occurrences'
import { formatGroup } from '../timetable/slotText'
import { Banner } from '../ui/Banner'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { TimeRow } from '../ui/TimeRow'
import { type DateRange, findRangeError } from './holidayForm'
import { calculateHolidayImpact } from './holidayImpact'

const MAX_LISTED_DAY_COUNT = 7

function ClassRows({ day }: { day: DaySchedule }) {
  const { formatTime } = useTimeFormat()
  return (
    <RowGroup>
      {day.occurrences.map(({ slotId, subject, start, end, room, group }) => (
        <TimeRow
          key={slotId}
          title={subject.name}
          subtitle={joinDetails(room, group && formatGroup(group))}
          start={formatTime(start)}
          end={formatTime(end)}
          colour={subject.colour}
        />
      ))}
    </RowGroup>
  )
}

function DayRows({ days }: { days: DaySchedule[] }) {
  const unlistedCount = days.length - MAX_LISTED_DAY_COUNT
  return (
    <RowGroup>
      {days.slice(0, MAX_LISTED_DAY_COUNT).map(({ date, occurrences }) => (
        <ListRow
          key={date}
          title={formatDate(date)}
          subtitle={[...new Set(occurrences.map(({ subject }) => subject.name))].join(', ')}
          trailing={<Chip tone="info" label={formatClassCount(occurrences.length)} />}
        />
      ))}
      {unlistedCount > 0 && <ListRow title={`And ${formatCount(unlistedCount, 'more day')} with classes`} />}
    </RowGroup>
  )
}

/** Shows the classes that a holiday on `range` would clear. */
export function HolidayPreview({ timetable, range }: { timetable: Timetable; range: DateRange }) {
  const today = useToday()
  if (findRangeError(range)) return null
  const { affectedDays, classCount, overlappingNames } = calculateHolidayImpact(timetable, range)
  const [firstDay] = affectedDays
  const isSingleDay = range.startDate === range.endDate

  return (
    <>
      {range.startDate < today && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="This covers days that have passed"
          message="Attendance already marked on them is kept, but no longer counts."
        />
      )}
      {overlappingNames.length > 0 && (
        <Banner
          icon="sunny-outline"
          message={`${isSingleDay ? 'This day is' : 'Part of this is'} already a holiday: ${overlappingNames.join(', ')}.`}
        />
      )}
      {firstDay ? (
        <>
          <SectionLabel title={`Clears ${formatClassCount(classCount)} and silences the reminders`} />
          {isSingleDay ? <ClassRows day={firstDay} /> : <DayRows days={affectedDays} />}
        </>
      ) : (
        <Banner
          tone="neutral"
          icon="calendar-clear-outline"
          message={`Your timetable has no classes to clear on ${isSingleDay ? 'this day' : 'these days'}.`}
        />
      )}
    </>
  )
}

import { useState } from 'react'

import { getRecordKey } from '../sync/recordIndex'
import { useStudentData } from '../sync/UserSessionContext'
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../time/calendar'
import { formatDate } from '../time/format'
import { useNow, useTimeFormat } from '../time/useClock'
import { getDaySchedule, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { ScheduleDateStrip } from '../timetable/ScheduleDateStrip'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { SubjectStripe } from '../ui/SubjectStripe'
import { listRemainingOccurrences } from './forecast'

const INITIAL_DATE_SEARCH_DAYS = 4 * DAYS_PER_WEEK

type Props = {
  /** The picker opens on the next class of this subject. */
  initialSubjectId?: string
  missedClasses: Occurrence[]
  onChange(missedClasses: Occurrence[]): void
}

export function MissedClassPicker({ initialSubjectId, missedClasses, onChange }: Props) {
  const now = useNow()
  const data = useStudentData((studentData) => studentData)
  const { formatTimeRange } = useTimeFormat()
  const [date, setDate] = useState<LocalDate>(() => {
    const upcoming = listRemainingOccurrences(data, now, addDays(now.date, INITIAL_DATE_SEARCH_DAYS))
    return (upcoming.find(({ subject }) => subject.id === initialSubjectId) ?? upcoming[0] ?? now).date
  })

  const dayClasses = listRemainingOccurrences(data, now, date).filter((occurrence) => occurrence.date === date)
  const missedKeys = new Set(missedClasses.map(getRecordKey))
  const isMissed = (occurrence: Occurrence): boolean => missedKeys.has(getRecordKey(occurrence))
  const isWholeDayMissed = dayClasses.every(isMissed)

  function setMissed(occurrences: Occurrence[], shouldMiss: boolean): void {
    const keys = new Set(occurrences.map(getRecordKey))
    const others = missedClasses.filter((missed) => !keys.has(getRecordKey(missed)))
    onChange(shouldMiss ? [...others, ...occurrences] : others)
  }

  const { holiday } = getDaySchedule(selectSchedule(data), date)
  return (
    <>
      <ScheduleDateStrip
        selectedDate={date}
        onSelect={setDate}
        marker={{ dates: new Set(missedClasses.map((missed) => missed.date)), label: 'has classes to miss' }}
      />
      <SectionLabel
        title={formatDate(date, 'long')}
        trailing={
          dayClasses.length > 1 && (
            <Chip
              label={isWholeDayMissed ? 'Attend the day' : 'Miss the whole day'}
              onPress={() => setMissed(dayClasses, !isWholeDayMissed)}
            />
          )
        }
      />
      <RowGroup>
        {dayClasses.length === 0 && (
          <ListRow
            icon={holiday ? 'sunny-outline' : 'calendar-clear-outline'}
            iconTone={holiday ? 'info' : 'neutral'}
            title={holiday?.name ?? 'No classes left on this day'}
            subtitle="Pick another day to plan"
          />
        )}
        {dayClasses.map((occurrence) => (
          <ListRow
            key={occurrence.slotId}
            leading={<SubjectStripe colour={occurrence.subject.colour} />}
            title={occurrence.subject.name}
            subtitle={formatTimeRange(occurrence)}
            selection="checkbox"
            selected={isMissed(occurrence)}
            onPress={() => setMissed([occurrence], !isMissed(occurrence))}
          />
        ))}
      </RowGroup>
    </>
  )
}

import { useState } from 'react'

import type { StackScreenProps } from '../navigation/routeParams'
import { useIsOnline } from '../sync/useIsOnline'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { DayChangeList } from '../timetable/DayChangeList'
import { getDaySchedule } from '../timetable/occurrences'
import { OutsideTermCard } from '../timetable/OutsideTermCard'
import { selectTimetable } from '../timetable/schedule'
import { ScheduleDateStrip } from '../timetable/ScheduleDateStrip'
import { getFullSchedule } from '../timetable/timetableView'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'

export function DayChangesScreen({ navigation, route }: StackScreenProps<'DayChanges'>) {
  const [date, setDate] = useState(route.params.date)
  const isOnline = useIsOnline()
  const timetable = useStudentData(selectTimetable)
  const day = getDaySchedule(getFullSchedule(timetable), date)

  function renderDay() {
    if (day.isOutsideTerm) return <OutsideTermCard timetable={timetable} date={date} onSelectDate={setDate} />
    if (!day.holiday) return <DayChangeList key={date} timetable={timetable} day={day} />
    return (
      <Card tone="info">
        <EmptyState
          onTint
          tone="info"
          icon="sunny"
          overline="Holiday"
          title={day.holiday.name}
          message="A holiday clears every class, extra ones too. Choose another day, or remove the holiday first."
        />
      </Card>
    )
  }

  return (
    <Screen title="Change one day" subtitle={formatDate(date, 'long')} onBack={navigation.goBack}>
      <ScheduleDateStrip selectedDate={date} onSelect={setDate} />
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message="Changing a day needs internet." />}
      {renderDay()}
    </Screen>
  )
}

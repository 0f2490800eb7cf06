import { useNavigation } from '@react-navigation/native'
import type { ComponentProps } from 'react'

import { useStudentData } from '../sync/UserSessionContext'
import { useToday } from '../time/useClock'
import type { DaySchedule } from '../timetable/occurrences'
import { selectCanEditTimetable, selectTimetable } from '../timetable/schedule'
import { listWeeklySlots } from '../timetable/slots'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { describeOutsideTerm } from './todayText'

/** Says why a day that is not a holiday has no classes, and what to do next. */
export function EmptyDay({ day }: { day: DaySchedule }) {
  const navigation = useNavigation()
  const today = useToday()
  const timetable = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)

  function getContent(): Omit<ComponentProps<typeof EmptyState>, 'title'> {
    const isTimetableEmpty = listWeeklySlots(timetable).length === 0
    if (isTimetableEmpty && canEdit) {
      return {
        icon: 'scan-outline',
        message: 'Take a photo of your timetable and Rollbell fills in your week.',
        action: { label: 'Scan timetable', icon: 'camera-outline', onPress: () => navigation.navigate('Scan') },
        secondaryAction: { label: 'Enter manually', onPress: () => navigation.navigate('ManualEntry') },
      }
    }
    if (isTimetableEmpty) {
      return {
        icon: 'hourglass-outline',
        message: "Your section's timetable appears here as soon as a maintainer publishes it.",
        secondaryAction: { label: 'Change section', onPress: () => navigation.navigate('ChangeSection') },
      }
    }
    if (day.isOutsideTerm) {
      return {
        icon: 'calendar-clear-outline',
        overline: 'Outside the term',
        message: describeOutsideTerm(timetable, day.date, today),
        secondaryAction: canEdit
          ? { label: 'Manage term', onPress: () => navigation.navigate('Term') }
          : { label: 'See attendance', onPress: () => navigation.navigate('Tabs', { screen: 'Attendance' }) },
      }
    }
    return {
      icon: 'cafe-outline',
      message: 'Nothing is on your timetable for this day.',
      secondaryAction: { label: 'See your week', onPress: () => navigation.navigate('Tabs', { screen: 'Timetable' }) },
    }
  }

  return (
    <Card>
      <EmptyState title={day.date === today ? 'No classes today' : 'No classes on this day'} {...getContent()} />
    </Card>
  )
}

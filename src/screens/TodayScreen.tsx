import { useNavigation } from '@react-navigation/native'

import { MarkAllChip } from '../attendance/MarkAllChip'
import { OccurrenceRow } from '../attendance/OccurrenceRow'
import { selectUnmarkedDates } from '../attendance/unmarkedOccurrences'
import { GroupPrompt } from '../campus/GroupPrompt'
import { formatClassCount, joinDetails } from '../common/text'
import { PermissionBanner } from '../reminders/PermissionBanner'
import { getRecordKey } from '../sync/recordIndex'
import { SyncChip } from '../sync/SyncChip'
import { useStudentData } from '../sync/UserSessionContext'
import { getWeekday } from '../time/calendar'
import { formatDate, formatWeekday } from '../time/format'
import { useNow } from '../time/useClock'
import { ChangeNotice } from '../timetable/ChangeNotice'
import { getDaySchedule } from '../timetable/occurrences'
import { selectCanEditTimetable, selectEnrollment, selectSchedule } from '../timetable/schedule'
import { ScheduleDateStrip } from '../timetable/ScheduleDateStrip'
import { selectDayClasses } from '../today/dayClasses'
import { DayHighlights } from '../today/DayHighlights'
import { type TodayScreenProps, useSelectedDate } from '../today/useSelectedDate'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { ListScreen } from '../ui/ListScreen'

export function TodayScreen(props: TodayScreenProps) {
  const navigation = useNavigation()
  const now = useNow()
  const [date, selectDate] = useSelectedDate(props)
  const schedule = useStudentData(selectSchedule)
  const sectionLabel = useStudentData((data) => selectEnrollment(data).label)
  const canEdit = useStudentData(selectCanEditTimetable)
  const unmarkedDates = useStudentData((data) => selectUnmarkedDates(data, now))
  const classes = useStudentData((data) => selectDayClasses(data, date, now))

  const isToday = date === now.date
  const day = getDaySchedule(schedule, date)
  const { ongoing } = classes
  const canEditDay = canEdit && !day.holiday && !day.isOutsideTerm && schedule.timetable.slots.length > 0
  const classSection = {
    key: date,
    title: ongoing ? 'Rest of today' : formatClassCount(day.occurrences.length),
    trailing: classes.startedCount > 1 && <MarkAllChip unmarkedOccurrences={classes.unmarkedOccurrences} />,
    data: classes.occurrences.filter(({ slotId }) => slotId !== ongoing?.slotId),
  }

  return (
    <ListScreen
      title={isToday ? 'Today' : formatWeekday(getWeekday(date))}
      subtitle={joinDetails(formatDate(date, isToday ? 'long' : 'dayAndMonth'), sectionLabel)}
      trailing={
        isToday ? (
          <SyncChip />
        ) : (
          <Chip label="Today" aria-label="Back to today" icon="arrow-undo" onPress={() => selectDate(now.date)} />
        )
      }
      listHeader={
        <>
          <ScheduleDateStrip
            selectedDate={date}
            onSelect={selectDate}
            marker={{ dates: unmarkedDates, label: 'has classes not marked' }}
          />
          <ChangeNotice />
          <DayHighlights day={day} ongoing={ongoing} />
          <GroupPrompt />
          {isToday && <PermissionBanner />}
        </>
      }
      sections={[classSection]}
      keyExtractor={getRecordKey}
      renderRow={(occurrence) => (
        <OccurrenceRow
          occurrence={occurrence}
          onPress={() => navigation.navigate('SubjectHistory', { subjectId: occurrence.subject.id })}
        />
      )}
      listFooter={
        canEditDay && (
          <Button
            variant="text"
            icon="create-outline"
            label="Edit this day"
            onPress={() => navigation.navigate('DayChanges', { date })}
          />
        )
      }
    />
  )
}

import { useNavigation } from '@react-navigation/native'

import { joinDetails } from '../common/text'
import { HolidaysRow } from '../holidays/HolidaysRow'
import { useStudentData } from '../sync/UserSessionContext'
import type { LocalDate } from '../time/calendar'
import { formatDate } from '../time/format'
import { useToday } from '../time/useClock'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { selectCanEditTimetable, selectTimetable } from './schedule'
import { listSubjects } from './subjects'
import { formatTermDates, formatTermWeek } from './termText'

/** The rows below the timetable. A member sees the holidays, and the term when it has dates. */
export function TimetableTools({ date }: { date: LocalDate }) {
  const navigation = useNavigation()
  const today = useToday()
  const timetable = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)
  const termSummary = joinDetails(formatTermWeek(timetable, today), formatTermDates(timetable))

  return (
    <>
      <RowGroup>
        <HolidaysRow />
        {(canEdit || termSummary !== '') && (
          <ListRow
            icon="school-outline"
            title="Term"
            subtitle={termSummary || 'Set its dates or start a new one'}
            onPress={canEdit ? () => navigation.navigate('Term') : undefined}
          />
        )}
      </RowGroup>
      {canEdit && listSubjects(timetable).length > 0 && (
        <>
          <SectionLabel title="Edit" />
          <RowGroup>
            <ListRow
              icon="today-outline"
              title="Change one day"
              subtitle={`Cancel, move or add a class on ${formatDate(date)}`}
              onPress={() => navigation.navigate('DayChanges', { date })}
            />
            <ListRow
              icon="create-outline"
              title="Edit the whole week"
              subtitle="Make several changes and save once"
              onPress={() => navigation.navigate('ManualEntry')}
            />
            <ListRow
              icon="color-palette-outline"
              title="Subjects"
              subtitle="Rename, recolour or merge"
              onPress={() => navigation.navigate('Subjects')}
            />
          </RowGroup>
        </>
      )}
    </>
  )
}

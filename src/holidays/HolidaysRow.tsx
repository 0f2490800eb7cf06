import { useNavigation } from '@react-navigation/native'

import { useStudentData } from '../sync/UserSessionContext'
import { formatDateRange } from '../time/format'
import { useToday } from '../time/useClock'
import { selectCanEditTimetable, selectTimetable } from '../timetable/schedule'
import { Divider } from '../ui/Divider'
import { ListRow } from '../ui/ListRow'
import { partitionHolidays } from './holidayList'
import { getHolidayWording } from './holidayText'

/** The link to the holiday list and, for an editor, the link to the form. Place it in a RowGroup. */
export function HolidaysRow() {
  const navigation = useNavigation()
  const { holidays, ownerType } = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)
  const today = useToday()
  const next = partitionHolidays(holidays, today).coming.find(({ isExempt }) => !isExempt)
  const wording = getHolidayWording(ownerType)

  return (
    <>
      {canEdit && (
        <>
          <ListRow
            icon="sunny-outline"
            title={wording.addAction}
            subtitle="Clear the classes and silence the reminders"
            onPress={() => navigation.navigate('AnnounceHoliday')}
          />
          <Divider />
        </>
      )}
      <ListRow
        icon="calendar-clear-outline"
        title={wording.listTitle}
        subtitle={
          next
            ? `${next.startDate <= today ? 'Now' : 'Next'}: ${next.name}, ${formatDateRange(next.startDate, next.endDate)}`
            : 'None coming up'
        }
        onPress={() => navigation.navigate('Holidays')}
      />
    </>
  )
}

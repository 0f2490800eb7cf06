import { useState } from 'react'

import type { Holiday } from '../api/generated/types.gen'
import { partitionHolidays } from '../holidays/holidayList'
import { HolidayRow } from '../holidays/HolidayRow'
import { HolidaySheet } from '../holidays/HolidaySheet'
import { getHolidayWording } from '../holidays/holidayText'
import type { StackScreenProps } from '../navigation/routeParams'
import { SyncChip } from '../sync/SyncChip'
import { useStudentData } from '../sync/UserSessionContext'
import { useToday } from '../time/useClock'
import { selectCanEditTimetable, selectEnrollment, selectTimetable } from '../timetable/schedule'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListScreen } from '../ui/ListScreen'

export function HolidaysScreen({ navigation }: StackScreenProps<'Holidays'>) {
  const { holidays, ownerType } = useStudentData(selectTimetable)
  const { label } = useStudentData(selectEnrollment)
  const canEdit = useStudentData(selectCanEditTimetable)
  const today = useToday()
  const { coming, past } = partitionHolidays(holidays, today)
  // A copy, so that the sheet outlives the sync that removes a deleted holiday.
  const [selectedHoliday, setSelectedHoliday] = useState<Holiday | null>(null)
  const wording = getHolidayWording(ownerType)

  function openDay(date: string): void {
    setSelectedHoliday(null)
    navigation.popTo('Tabs', { screen: 'Today', params: { date } })
  }

  return (
    <>
      <ListScreen
        title={wording.listTitle}
        subtitle={label ?? 'Your own timetable'}
        trailing={<SyncChip />}
        onBack={navigation.goBack}
        sections={[
          { key: 'current', title: 'Today', data: coming.filter(({ startDate }) => startDate <= today) },
          { key: 'coming', title: 'Coming up', data: coming.filter(({ startDate }) => startDate > today) },
          { key: 'past', title: 'Past', data: past },
        ]}
        keyExtractor={({ id }) => id}
        renderRow={(holiday) => <HolidayRow holiday={holiday} onPress={() => setSelectedHoliday(holiday)} />}
        emptyState={
          <EmptyState
            tone="info"
            icon="sunny"
            title={`No ${wording.listTitle.toLowerCase()} yet`}
            message={
              canEdit
                ? "Add one to clear that day's classes and silence its reminders. Attendance is not affected."
                : "When a maintainer announces one, that day's classes are cleared and its reminders are silenced."
            }
          />
        }
        footer={
          canEdit && (
            <Button icon="add" label={wording.addAction} onPress={() => navigation.navigate('AnnounceHoliday')} />
          )
        }
      />
      {selectedHoliday && (
        <HolidaySheet
          holiday={selectedHoliday}
          onOpenDay={() => openDay(selectedHoliday.startDate)}
          onClose={() => setSelectedHoliday(null)}
        />
      )}
    </>
  )
}

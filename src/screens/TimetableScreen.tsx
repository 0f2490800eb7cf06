import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { joinDetails } from '../common/text'
import { ScanDraftBanner } from '../scan/ScanDraftBanner'
import { SyncChip } from '../sync/SyncChip'
import { useIsOnline } from '../sync/useIsOnline'
import { useStudentData } from '../sync/UserSessionContext'
import { getWeekday, getWeekStart, type LocalDate } from '../time/calendar'
import { useToday } from '../time/useClock'
import { ChangeNotice } from '../timetable/ChangeNotice'
import { ClassDetailsSheet } from '../timetable/ClassDetailsSheet'
import { DayView } from '../timetable/DayView'
import { EmptyTimetable } from '../timetable/EmptyTimetable'
import type { Occurrence } from '../timetable/occurrences'
import { selectCanEditTimetable, selectEnrollment, selectSchedule } from '../timetable/schedule'
import { TimetableTools } from '../timetable/TimetableTools'
import { getFullSchedule, hasClasses, hasHiddenClasses, projectCurrentSlots } from '../timetable/timetableView'
import { WeekView } from '../timetable/WeekView'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { SegmentedControl } from '../ui/SegmentedControl'
import { SwitchRow } from '../ui/SwitchRow'

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const

export function TimetableScreen() {
  const navigation = useNavigation()
  const today = useToday()
  const isOnline = useIsOnline()
  const ownSchedule = useStudentData(selectSchedule)
  const { label } = useStudentData(selectEnrollment)
  const canEdit = useStudentData(selectCanEditTimetable)
  const [view, setView] = useState<'day' | 'week'>('day')
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null)
  const [showsAllGroups, setShowsAllGroups] = useState(false)
  const [detailedOccurrence, setDetailedOccurrence] = useState<Occurrence | null>(null)

  const { timetable } = ownSchedule
  const date = selectedDate ?? today
  const filteredSchedule = canEdit && showsAllGroups ? getFullSchedule(timetable) : ownSchedule
  const schedule = date < getWeekStart(today) ? filteredSchedule : projectCurrentSlots(filteredSchedule)

  function addClass(): void {
    navigation.navigate('SlotEdit', { weekday: getWeekday(date) })
  }

  function openClass(occurrence: Occurrence): void {
    const slot = canEdit ? timetable.slots.find(({ id }) => id === occurrence.slotId) : undefined
    if (slot?.isExtra) navigation.navigate('DayChanges', { date: occurrence.date })
    else if (slot?.validUntil === null) navigation.navigate('SlotEdit', { slotId: slot.id })
    else setDetailedOccurrence(occurrence)
  }

  function openDay(dayDate: LocalDate): void {
    setSelectedDate(dayDate)
    setView('day')
  }

  const viewProps = { schedule, date, onSelectDate: setSelectedDate, onOpen: openClass }
  const headerChips = (
    <>
      {(!canEdit || !isOnline) && <SyncChip />}
      {canEdit && <Chip label="Scan" icon="scan-outline" onPress={() => navigation.navigate('Scan')} />}
      {canEdit && <Chip label="Add" icon="add" onPress={addClass} />}
    </>
  )

  return (
    <Screen
      title="Timetable"
      subtitle={joinDetails(label ?? 'Your own', timetable.version > 0 && `version ${timetable.version}`)}
      trailing={headerChips}
      testID="timetable-screen"
    >
      <ScanDraftBanner />
      <ChangeNotice />
      {hasClasses(timetable) ? (
        <>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          {view === 'day' && <DayView {...viewProps} onAdd={canEdit ? addClass : undefined} />}
          {view === 'week' && <WeekView {...viewProps} onOpenDay={openDay} />}
          {getWeekStart(date) !== getWeekStart(today) && (
            <Button variant="text" icon="arrow-undo" label="Back to this week" onPress={() => setSelectedDate(null)} />
          )}
        </>
      ) : (
        <EmptyTimetable canEdit={canEdit} />
      )}
      {canEdit && hasHiddenClasses(ownSchedule) && (
        <RowGroup>
          <SwitchRow
            icon="people-outline"
            title="Show everyone's classes"
            subtitle="Other groups and electives"
            value={showsAllGroups}
            onValueChange={setShowsAllGroups}
          />
        </RowGroup>
      )}
      <TimetableTools date={date} />
      {detailedOccurrence && (
        <ClassDetailsSheet occurrence={detailedOccurrence} onClose={() => setDetailedOccurrence(null)} />
      )}
    </Screen>
  )
}

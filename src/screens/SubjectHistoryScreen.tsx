import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { CatchUpBanner } from '../attendance/CatchUpBanner'
import { HistoryRow } from '../attendance/HistoryRow'
import { RecordSheet } from '../attendance/RecordSheet'
import { selectSubjectAttendance, type SubjectAttendance } from '../attendance/subjectAttendance'
import { selectSubjectBaseline } from '../attendance/subjectBaseline'
import { type HistoryEntry, selectSubjectHistory, selectSubjectWeekdays } from '../attendance/subjectHistory'
import { SubjectSummaryCard } from '../attendance/SubjectSummaryCard'
import { joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { TermOutlook } from '../planner/TermOutlook'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { getRecordKey } from '../sync/recordIndex'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate, formatWeekday } from '../time/format'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'

export function SubjectHistoryScreen({ navigation, route }: StackScreenProps<'SubjectHistory'>) {
  const attendance = useStudentData((data) => selectSubjectAttendance(data, route.params.subjectId))
  if (attendance) return <SubjectHistory attendance={attendance} />

  return (
    <Screen title="History" onBack={navigation.goBack}>
      <EmptyState
        icon="help-circle-outline"
        title="This subject is gone"
        message="It is no longer part of your timetable."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  )
}

function SubjectHistory({ attendance }: { attendance: SubjectAttendance }) {
  const navigation = useNavigation()
  const { id: subjectId, name, code } = attendance.subject
  const months = useStudentData((data) => selectSubjectHistory(data, subjectId))
  const weekdays = useStudentData((data) => selectSubjectWeekdays(data, subjectId))
  const baseline = useStudentData((data) => selectSubjectBaseline(data, subjectId))
  const isHidden = useStudentData(({ account }) => getSubjectPreference(account, subjectId).isHidden)
  const isEarlierTerm = useStudentData(({ account }) => account.timetableId !== attendance.timetableId)
  const [openEntry, setOpenEntry] = useState<HistoryEntry | null>(null)
  const isActive = !isEarlierTerm && !isHidden

  function describeSchedule(): string {
    if (isEarlierTerm) return 'Earlier term'
    if (isHidden) return 'Hidden elective'
    return weekdays.map((weekday) => formatWeekday(weekday, 'short')).join(', ') || 'No weekly classes'
  }

  return (
    <>
      <ListScreen
        title={name}
        subtitle={joinDetails(code, describeSchedule())}
        onBack={navigation.goBack}
        listHeader={
          <>
            <SubjectSummaryCard attendance={attendance} months={months} showsHint={isActive} />
            <CatchUpBanner subjectId={subjectId} />
            {isActive && <TermOutlook subjectId={subjectId} />}
            <RowGroup>
              {isActive && (
                <ListRow
                  icon="calculator-outline"
                  title="Plan ahead"
                  subtitle="See what missing a day would do"
                  onPress={() => navigation.navigate('PlanAhead', { subjectId })}
                />
              )}
              <ListRow
                icon="school-outline"
                title="Match college record"
                subtitle={
                  baseline
                    ? `${baseline.attendedCount} of ${baseline.heldCount} attended before ${formatDate(baseline.baselineDate)}`
                    : 'Enter totals from before you started'
                }
                onPress={() => navigation.navigate('Baseline', { subjectId })}
              />
            </RowGroup>
          </>
        }
        sections={months.map(({ month, entries }) => ({
          key: month,
          title: formatDate(`${month}-01`, 'month'),
          data: entries,
        }))}
        keyExtractor={getRecordKey}
        renderRow={(entry) => <HistoryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="No classes marked yet"
            message="Each class that you mark on Today is listed here."
            secondaryAction={{
              label: 'Go to Today',
              onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
            }}
          />
        }
      />
      {openEntry && <RecordSheet entry={openEntry} subjectName={name} onClose={() => setOpenEntry(null)} />}
    </>
  )
}

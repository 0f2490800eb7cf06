import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { selectAttendanceOverview, selectGoalPercent } from '../attendance/attendanceOverview'
import { CatchUpBanner } from '../attendance/CatchUpBanner'
import { selectEarlierTerms } from '../attendance/earlierTerms'
import { OverallCard } from '../attendance/OverallCard'
import { SubjectRow } from '../attendance/SubjectRow'
import { selectUnmarkedCountBySubjectId } from '../attendance/unmarkedOccurrences'
import { CarryOverPrompt } from '../campus/CarryOverPrompt'
import { formatCount, joinDetails } from '../common/text'
import { SyncChip } from '../sync/SyncChip'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
import { selectCanEditTimetable } from '../timetable/schedule'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { RowGroup } from '../ui/RowGroup'

export function AttendanceScreen() {
  const navigation = useNavigation()
  const now = useNow()
  const { subjects, hiddenSubjects, overall } = useStudentData(selectAttendanceOverview)
  const goalPercent = useStudentData(selectGoalPercent)
  const unmarkedCountBySubjectId = useStudentData((data) => selectUnmarkedCountBySubjectId(data, now))
  const hasEarlierTerms = useStudentData((data) => selectEarlierTerms(data).length > 0)
  const [showsHiddenSubjects, setShowsHiddenSubjects] = useState(false)
  const hasSubjects = subjects.length > 0
  const hasHiddenSubjects = hiddenSubjects.length > 0

  return (
    <ListScreen
      title="Attendance"
      subtitle={joinDetails(`Goal ${goalPercent}%`, hasSubjects && formatCount(subjects.length, 'subject'))}
      trailing={<SyncChip />}
      listHeader={
        <>
          {hasSubjects ? <OverallCard overall={overall} /> : <NoSubjectsCard />}
          <CarryOverPrompt />
          <CatchUpBanner />
        </>
      }
      sections={[
        { key: 'subjects', data: subjects },
        { key: 'hidden', title: 'Hidden electives', data: showsHiddenSubjects ? hiddenSubjects : [] },
      ]}
      keyExtractor={({ subject }) => subject.id}
      renderRow={(attendance) => (
        <SubjectRow
          attendance={attendance}
          unmarkedCount={unmarkedCountBySubjectId.get(attendance.subject.id)}
          showsHint={subjects.includes(attendance)}
        />
      )}
      listFooter={
        (hasSubjects || hasHiddenSubjects || hasEarlierTerms) && (
          <RowGroup>
            {hasSubjects && (
              <ListRow
                icon="calculator-outline"
                title="Plan ahead"
                subtitle="See what missing a day would do"
                onPress={() => navigation.navigate('PlanAhead')}
              />
            )}
            {hasEarlierTerms && (
              <ListRow
                icon="archive-outline"
                title="Earlier terms"
                subtitle="Past terms and sections"
                onPress={() => navigation.navigate('EarlierTerms')}
              />
            )}
            {hasHiddenSubjects && (
              <ListRow
                icon={showsHiddenSubjects ? 'eye-off-outline' : 'eye-outline'}
                title={showsHiddenSubjects ? 'Put hidden electives away' : 'Show hidden electives'}
                subtitle={`${formatCount(hiddenSubjects.length, 'subject')}, not in your overall figure`}
                chevron={false}
                onPress={() => setShowsHiddenSubjects(!showsHiddenSubjects)}
              />
            )}
          </RowGroup>
        )
      }
    />
  )
}

function NoSubjectsCard() {
  const navigation = useNavigation()
  const canEdit = useStudentData(selectCanEditTimetable)

  return (
    <Card>
      <EmptyState
        icon="stats-chart-outline"
        title="No subjects yet"
        message="Each subject on your timetable gets its percentage here, and how many classes you can miss."
        action={
          canEdit
            ? { label: 'Scan timetable', icon: 'camera-outline', onPress: () => navigation.navigate('Scan') }
            : { label: 'Open Timetable', onPress: () => navigation.navigate('Tabs', { screen: 'Timetable' }) }
        }
      />
    </Card>
  )
}

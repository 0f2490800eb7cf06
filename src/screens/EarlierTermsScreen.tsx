import { formatPercent } from '../attendance/attendanceText'
import { selectEarlierTerms } from '../attendance/earlierTerms'
import { SubjectRow } from '../attendance/SubjectRow'
import { joinDetails } from '../common/text'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'
import { EmptyState } from '../ui/EmptyState'
import { ListScreen } from '../ui/ListScreen'

export function EarlierTermsScreen({ navigation }: StackScreenProps<'EarlierTerms'>) {
  const terms = useStudentData(selectEarlierTerms)

  return (
    <ListScreen
      title="Earlier terms"
      subtitle="Timetables that you followed before"
      onBack={navigation.goBack}
      sections={terms.map(({ timetableId, title, subjects, overall }) => ({
        key: timetableId,
        title: joinDetails(title, overall.heldCount > 0 && `${formatPercent(overall.attendancePercent)} overall`),
        data: subjects,
      }))}
      keyExtractor={({ subject }) => subject.id}
      renderRow={(attendance) => <SubjectRow attendance={attendance} showsHint={false} />}
      emptyState={
        <EmptyState
          icon="archive-outline"
          title="No earlier terms"
          message="When a new term starts or you change section, your attendance so far is kept here."
        />
      }
    />
  )
}

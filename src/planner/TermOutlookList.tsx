import { useNavigation } from '@react-navigation/native'

import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { useNow } from '../time/useClock'
import { selectCanEditTimetable, selectTimetable } from '../timetable/schedule'
import { EmptyState } from '../ui/EmptyState'
import { SectionLabel } from '../ui/SectionLabel'
import { selectTermForecasts } from './termForecast'
import { TermOutlook } from './TermOutlook'

export function TermOutlookList() {
  const navigation = useNavigation()
  const now = useNow()
  const { termEnd } = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)
  const forecasts = useStudentData((data) => selectTermForecasts(data, now))

  if (termEnd === null) {
    return (
      <EmptyState
        icon="flag-outline"
        title="When does your term end?"
        message={`${canEdit ? 'Set' : 'Ask a maintainer to set'} the last day of term to see how many classes are left and how many of them you can miss.`}
        action={canEdit ? { label: 'Set term dates', onPress: () => navigation.navigate('Term') } : undefined}
      />
    )
  }
  if (forecasts.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title="No classes left"
        message={`The last day of term is ${formatDate(termEnd, 'long')}.`}
      />
    )
  }
  return (
    <>
      <SectionLabel title={`Until ${formatDate(termEnd, 'long')}`} />
      {forecasts.map(({ current: { subject } }) => (
        <TermOutlook key={subject.id} subjectId={subject.id} title={subject.name} />
      ))}
    </>
  )
}

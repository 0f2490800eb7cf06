import { useNavigation } from '@react-navigation/native'

import { formatClassCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { selectUnmarkedCountBySubjectId, selectUnmarkedOccurrences } from './unmarkedOccurrences'

/** Counts the unmarked classes of `subjectId`, or of every subject. */
export function CatchUpBanner({ subjectId }: { subjectId?: string }) {
  const navigation = useNavigation()
  const now = useNow()
  const unmarkedCount = useStudentData((data) =>
    subjectId ? selectUnmarkedCountBySubjectId(data, now).get(subjectId) : selectUnmarkedOccurrences(data, now).length,
  )
  if (!unmarkedCount) return null

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={`${formatClassCount(unmarkedCount)} not marked`}
      action={{ label: 'Catch up', onPress: () => navigation.navigate('CatchUp', { subjectId }) }}
    />
  )
}

import { useNavigation } from '@react-navigation/native'

import { useStudentData } from '../sync/UserSessionContext'
import { needsGroupChoice, selectSchedule } from '../timetable/schedule'
import { Banner } from '../ui/Banner'

export function GroupPrompt() {
  const navigation = useNavigation()
  const schedule = useStudentData(selectSchedule)
  if (!needsGroupChoice(schedule)) return null

  return (
    <Banner
      icon="people-outline"
      message="Which group are you in?"
      action={{ label: 'Choose', onPress: () => navigation.navigate('GroupsAndElectives') }}
    />
  )
}

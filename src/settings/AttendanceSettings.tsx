import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { selectClassChoices, summarizeChoices } from '../campus/classChoices'
import { useStudentData } from '../sync/UserSessionContext'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { GoalSheet } from './GoalSheet'

export function AttendanceSettings() {
  const navigation = useNavigation()
  const goalPercent = useStudentData(({ account }) => account.settings.goalPercent)
  const choices = useStudentData(selectClassChoices)
  const [isEditingGoal, setIsEditingGoal] = useState(false)

  return (
    <>
      <SectionLabel title="Attendance" />
      <RowGroup>
        <ListRow icon="flag-outline" title="Goal" subtitle={`${goalPercent}%`} onPress={() => setIsEditingGoal(true)} />
        <ListRow
          icon="people-outline"
          title="My groups and electives"
          subtitle={summarizeChoices(choices)}
          onPress={() => navigation.navigate('GroupsAndElectives')}
        />
        <ListRow
          icon="share-outline"
          title="Export"
          subtitle="For a spreadsheet or your calendar"
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      {isEditingGoal && <GoalSheet initialGoalPercent={goalPercent} onClose={() => setIsEditingGoal(false)} />}
    </>
  )
}

import { COLLEGE_LEVEL } from '../campus/campusLevels'
import { ParentList } from '../campus/ParentList'
import type { StackScreenProps } from '../navigation/routeParams'

export function ChangeSectionScreen({ navigation }: StackScreenProps<'ChangeSection'>) {
  return (
    <ParentList
      level={COLLEGE_LEVEL}
      subtitle="Change section · your history stays with you"
      onBack={navigation.goBack}
      onSelect={(college) => navigation.navigate('ChooseBatch', { college })}
    />
  )
}

import { createBatchLevel } from '../campus/campusLevels'
import { ParentList } from '../campus/ParentList'
import type { StackScreenProps } from '../navigation/routeParams'

export function ChooseBatchScreen({ navigation, route }: StackScreenProps<'ChooseBatch'>) {
  const { college } = route.params

  return (
    <ParentList
      level={createBatchLevel(college.id)}
      subtitle={college.name}
      onBack={navigation.goBack}
      onSelect={(batch) => navigation.navigate('ChooseSection', { college, batch })}
    />
  )
}

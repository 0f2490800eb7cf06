import type { AccountSection } from '../api/generated/types.gen'
import { COLLEGE_LEVEL } from '../campus/campusLevels'
import { ParentList } from '../campus/ParentList'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'

export function ChangeSectionScreen({ navigation }: StackScreenProps<'ChangeSection'>) {
  const section = useStudentData(({ account }) => account.section)

  function openOwnBatch({ collegeId, collegeName, batchId, batchName }: AccountSection): void {
    navigation.navigate('ChooseSection', {
      college: { id: collegeId, name: collegeName },
      batch: { id: batchId, name: batchName },
    })
  }

  return (
    <ParentList
      level={COLLEGE_LEVEL}
      subtitle="Your history stays with you"
      shortcut={
        section && (
          <RowGroup>
            <ListRow
              icon="swap-horizontal"
              title="Another section of my batch"
              subtitle={section.batchName}
              onPress={() => openOwnBatch(section)}
            />
          </RowGroup>
        )
      }
      onBack={navigation.goBack}
      onSelect={(college) => navigation.navigate('ChooseBatch', { college })}
    />
  )
}

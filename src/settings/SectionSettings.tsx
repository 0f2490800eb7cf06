import { useNavigation } from '@react-navigation/native'

import { formatCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'

export function SectionSettings() {
  const navigation = useNavigation()
  const section = useStudentData(({ account }) => account.section)

  return (
    <>
      <SectionLabel title="Section" />
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title={section ? 'Change section' : 'Join a section'}
          subtitle="Your history stays with you"
          onPress={() => navigation.navigate('ChangeSection')}
        />
        {section && (
          <ListRow
            icon="key-outline"
            title="Maintainers"
            subtitle={`${formatCount(section.maintainerCount, 'person', 'people')} can edit`}
            onPress={() => navigation.navigate('Maintainers')}
          />
        )}
      </RowGroup>
    </>
  )
}

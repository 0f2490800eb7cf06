import { useState } from 'react'

import type { AccountSection, Member } from '../api/generated/types.gen'
import { formatSectionLabel } from '../campus/campusLevels'
import { MemberActionsSheet } from '../campus/MemberActionsSheet'
import { PagedSearchStatus } from '../campus/PagedSearchStatus'
import { getMemberName, useMembers } from '../campus/useMembers'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { Banner } from '../ui/Banner'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { SearchField } from '../ui/SearchField'
import { Text } from '../ui/Text'

export function MaintainersScreen({ navigation }: StackScreenProps<'Maintainers'>) {
  const section = useStudentData(({ account }) => account.section)
  return section && <MemberList section={section} onBack={navigation.goBack} />
}

function MemberList({ section, onBack }: { section: AccountSection; onBack: () => void }) {
  const { userId } = useUserSession()
  const canEdit = useStudentData(({ account }) => account.role === 'maintainer')
  const list = useMembers(section.id)
  const [selectedMember, setSelectedMember] = useState<Member | null>(null)
  const isOnlyMember = list.search === '' && list.items.length === 1 && !list.query.isPlaceholderData

  return (
    <>
      <ListScreen
        title="Maintainers"
        subtitle={formatSectionLabel(section.batchName, section.name)}
        onBack={onBack}
        onRefresh={() => void list.query.refetch()}
        listHeader={
          <>
            <Text variant="callout" tone="muted">
              Maintainers edit the timetable and announce holidays.{' '}
              {canEdit ? 'Tap a name to change who can.' : 'Ask one of them if something is wrong, or to become one.'}
            </Text>
            <SearchField label="Search members" value={list.searchText} onChangeText={list.setSearchText} />
          </>
        }
        sections={[
          { key: 'maintainers', title: 'Can edit', data: list.items.filter(({ isMaintainer }) => isMaintainer) },
          { key: 'members', title: 'Members', data: list.items.filter(({ isMaintainer }) => !isMaintainer) },
        ]}
        keyExtractor={(member) => member.id}
        renderRow={(member) => (
          <ListRow
            icon={member.isMaintainer ? 'key-outline' : 'person-outline'}
            iconTone={member.isMaintainer ? 'accent' : 'neutral'}
            title={getMemberName(member)}
            subtitle={member.id === userId ? 'You' : undefined}
            onPress={canEdit ? () => setSelectedMember(member) : undefined}
          />
        )}
        onEndReached={list.loadNextPage}
        listFooter={
          <>
            <PagedSearchStatus
              list={list}
              pluralNoun="members"
              emptyState={
                <EmptyState
                  icon="search-outline"
                  title="Nobody matches"
                  message="Check the spelling. People appear here once they join."
                />
              }
            />
            {isOnlyMember && (
              <Banner
                icon="people-outline"
                title="It's just you so far"
                message={`Classmates can join by choosing ${section.collegeName}, ${formatSectionLabel(section.batchName, section.name)} in Rollbell.`}
              />
            )}
          </>
        }
      />
      {selectedMember && (
        <MemberActionsSheet section={section} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  )
}

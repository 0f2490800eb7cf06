import { useState } from 'react'

import { hasErrorCode } from '../api/errors'
import type { AccountSection } from '../api/generated/types.gen'
import { SubmitButton } from '../auth/SubmitButton'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SearchField } from '../ui/SearchField'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { formatSectionLabel } from './campusLevels'
import { PagedSearchStatus } from './PagedSearchStatus'
import type { TimetableChange } from './useChangeTimetable'
import { getMemberName, useMembers } from './useMembers'

/** Opens when the server refuses `change` because the student is their section's last maintainer. */
export function SuccessorSheet({ change }: { change: TimetableChange }) {
  const section = useStudentData(({ account }) => account.section)
  return section && change.isChoosingSuccessor ? <SuccessorPicker section={section} change={change} /> : null
}

function SuccessorPicker({ section, change }: { section: AccountSection; change: TimetableChange }) {
  const { userId } = useUserSession()
  const list = useMembers(section.id)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const candidates = list.items.filter(({ id }) => id !== userId)
  const successor = candidates.find(({ id }) => id === selectedId)
  const isSuccessorMissing = hasErrorCode(change.error, 'successor_required')

  function submitSuccessor(): void {
    setIsSubmitted(true)
    if (successor) change.retryWithSuccessor(successor.id)
  }

  const footer = (
    <>
      {isSubmitted && isSuccessorMissing && <ErrorMessage message="Choose someone who is still in the section." />}
      <SubmitButton
        label="Hand over and leave"
        error={isSuccessorMissing ? null : change.error}
        loading={change.isPending}
        onPress={submitSuccessor}
      />
    </>
  )

  return (
    <Sheet
      visible
      title="Who takes over?"
      subtitle={`You're the only maintainer of ${formatSectionLabel(section.batchName, section.name)}. Choose who looks after its timetable when you leave.`}
      footer={footer}
      onClose={change.reset}
    >
      <SearchField label="Search members" value={list.searchText} onChangeText={list.setSearchText} />
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((member) => (
            <ListRow
              key={member.id}
              title={getMemberName(member)}
              selection="radio"
              selected={member === successor}
              onPress={() => setSelectedId(member.id)}
            />
          ))}
        </RowGroup>
      )}
      <PagedSearchStatus
        list={{ ...list, items: candidates }}
        pluralNoun="members"
        emptyState={<Text tone="muted">Nobody else in the section has that name.</Text>}
      />
      {list.query.hasNextPage && <Button variant="text" label="Show more" onPress={list.loadNextPage} />}
    </Sheet>
  )
}

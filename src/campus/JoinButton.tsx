import { SubmitButton } from '../auth/SubmitButton'
import { useStudentData } from '../sync/UserSessionContext'
import { Text } from '../ui/Text'
import { describeDeparture } from './campusLevels'
import { SuccessorSheet } from './SuccessorSheet'
import { useChangeTimetable } from './useChangeTimetable'

export function JoinButton({ sectionId }: { sectionId: string }) {
  const isMember = useStudentData(({ account }) => account.section?.id === sectionId)
  const departure = useStudentData(({ account }) => describeDeparture(account))
  const change = useChangeTimetable()

  if (isMember) {
    return (
      <Text variant="label" tone="muted" align="center">
        You are already in this section.
      </Text>
    )
  }
  return (
    <>
      {departure && (
        <Text variant="caption" tone="muted" align="center">
          {departure}
        </Text>
      )}
      <SubmitButton
        label="Join"
        error={change.isChoosingSuccessor ? null : change.error}
        loading={change.isPending}
        onPress={() => change.moveTo({ sectionId })}
      />
      <SuccessorSheet change={change} />
    </>
  )
}

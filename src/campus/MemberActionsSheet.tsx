import type { ComponentProps } from 'react'

import { describeError } from '../api/describeError'
import type { AccountSection, Member } from '../api/generated/types.gen'
import { useUserSession } from '../sync/UserSessionContext'
import { useServerMutation } from '../sync/useServerMutation'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'
import { Sheet } from '../ui/Sheet'
import { useToast } from '../ui/ToastProvider'
import { type MaintainerAction, sendMaintainerChange } from './maintainerActions'
import { getMemberName, MEMBERS_QUERY_KEY } from './useMembers'

type ActionOption = Pick<ComponentProps<typeof Button>, 'label' | 'variant'> & {
  action: MaintainerAction
  result: string
}

function getSheetContent(
  member: Member,
  isSelf: boolean,
  maintainerCount: number,
): { explanation: string; options: ActionOption[] } {
  const name = getMemberName(member)
  if (!member.isMaintainer) {
    return {
      explanation:
        'A maintainer edits the timetable, announces holidays and chooses maintainers. If you hand over, they become one and you stop being one.',
      options: [
        { action: 'add', label: 'Make maintainer', result: `${name} is now a maintainer.` },
        { action: 'handOver', label: 'Hand over', variant: 'secondary', result: `You handed over to ${name}.` },
      ],
    }
  }
  if (!isSelf) {
    return {
      explanation: 'They stay in the section, and can no longer edit its timetable or holidays.',
      options: [
        {
          action: 'remove',
          label: 'Remove as maintainer',
          variant: 'danger',
          result: `${name} is no longer a maintainer.`,
        },
      ],
    }
  }
  if (maintainerCount === 1) {
    return {
      explanation:
        "You're the only maintainer, and a section always needs one. To step down, tap a member and hand over.",
      options: [],
    }
  }
  return {
    explanation: 'You stay in the section. Only another maintainer can make you one again.',
    options: [{ action: 'remove', label: 'Step down', variant: 'danger', result: "You're no longer a maintainer." }],
  }
}

type MemberActionsSheetProps = { section: AccountSection; member: Member; onClose: () => void }

export function MemberActionsSheet({ section, member, onClose }: MemberActionsSheetProps) {
  const { showToast } = useToast()
  const { userId, queryClient } = useUserSession()
  const mutation = useServerMutation((client, action: MaintainerAction) =>
    sendMaintainerChange(client, { action, sectionId: section.id, memberId: member.id, ownUserId: userId }).finally(
      () => queryClient.invalidateQueries({ queryKey: [MEMBERS_QUERY_KEY] }),
    ),
  )
  const { explanation, options } = getSheetContent(member, member.id === userId, section.maintainerCount)

  function submitAction({ action, result }: ActionOption): void {
    mutation.mutate(action, {
      onSuccess() {
        onClose()
        showToast({ message: result })
      },
    })
  }

  const footer = (
    <>
      {mutation.error && <ErrorMessage message={describeError(mutation.error)} />}
      {options.map((option) => (
        <Button
          key={option.action}
          label={option.label}
          variant={option.variant}
          disabled={mutation.isPending}
          loading={mutation.isPending && mutation.variables === option.action}
          onPress={() => submitAction(option)}
        />
      ))}
      {options.length === 0 && <Button label="OK" variant="secondary" onPress={onClose} />}
    </>
  )

  return <Sheet visible title={getMemberName(member)} subtitle={explanation} footer={footer} onClose={onClose} />
}

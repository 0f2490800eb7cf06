import { useMutation } from '@tanstack/react-query'

import { describeError } from '../api/describeError'
import { deleteAccount } from '../api/generated/sdk.gen'
import { useSessionManager } from '../auth/SessionManagerContext'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { Banner } from '../ui/Banner'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { useToast } from '../ui/ToastProvider'

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { showToast } = useToast()
  const { eraseAccount } = useSessionManager()
  const { client, userId } = useUserSession()
  const { email, role, section } = useStudentData(({ account }) => account)
  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount({ client })
      await eraseAccount(userId)
      showToast({ message: 'Your account is deleted.' })
    },
  })

  return (
    <ConfirmSheet
      visible
      title="Delete your account?"
      message={`This erases the attendance, personal timetable, scans and settings of ${email} on every device. It can't be undone.`}
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      destructive
      loading={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      {role === 'maintainer' && section?.maintainerCount === 1 && (
        <Banner
          icon="key-outline"
          message="Your section keeps its timetable, and its longest-standing member becomes the maintainer."
        />
      )}
    </ConfirmSheet>
  )
}

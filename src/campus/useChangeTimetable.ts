import type { ApiClient } from '../api/apiClient'
import { hasErrorCode } from '../api/errors'
import { createSection, setMembership } from '../api/generated/sdk.gen'
import { useServerMutation } from '../sync/useServerMutation'
import { useToday } from '../time/useClock'
import { usePendingSetup } from './SetupContext'
import { createPendingSetup } from './setupSteps'

/** An existing section, the personal timetable (a null `sectionId`), or a section to create. */
type Destination = { sectionId: string | null } | { batchId: string; name: string }
type ChangeRequest = { destination: Destination; successorId?: string }

export type TimetableChange = ReturnType<typeof useChangeTimetable>

/** Resolves to the id of the section that the student is now in. */
async function sendChange(client: ApiClient, request: ChangeRequest, localDate: string): Promise<string | null> {
  const { destination, successorId } = request
  if ('sectionId' in destination) {
    await setMembership({ client, body: { ...destination, localDate, successorId } })
    return destination.sectionId
  }
  const { batchId, name } = destination
  const section = await createSection({ client, path: { batchId }, body: { name, localDate, successorId } })
  return section.id
}

/** Moves the student to another timetable. The navigator restarts on Today when the sync brings it. */
export function useChangeTimetable() {
  const today = useToday()
  const [, setPendingSetup] = usePendingSetup()
  const { mutate, reset, variables, error, isPending, isSuccess } = useServerMutation(
    async (client, request: ChangeRequest) =>
      setPendingSetup(createPendingSetup(await sendChange(client, request, today))),
  )

  return {
    moveTo: (destination: Destination): void => mutate({ destination }),
    retryWithSuccessor: (successorId: string): void => variables && mutate({ ...variables, successorId }),
    reset,
    error,
    /** Stays true after the server's reply, until the sync removes the picker. */
    isPending: isPending || isSuccess,
    isChoosingSuccessor:
      hasErrorCode(error, 'successor_required') ||
      (variables?.successorId !== undefined && !hasErrorCode(error, 'name_exists')),
  }
}

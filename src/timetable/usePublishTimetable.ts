import { useRef, useState } from 'react'

import { describeError, MESSAGE_BY_CODE } from '../api/describeError'
import { hasErrorCode, isRequestFailure } from '../api/errors'
import { saveTimetable } from '../api/generated/sdk.gen'
import type { Timetable, TimetableEditRequest } from '../api/generated/types.gen'
import { useServices } from '../services/ServicesContext'
import { applyTimetableEdit } from '../sync/applyPendingWrites'
import { useEnqueueWrites } from '../sync/useEnqueueWrites'
import { useIsOnline } from '../sync/useIsOnline'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { useServerMutation } from '../sync/useServerMutation'
import { useToday } from '../time/useClock'
import { selectTimetable } from './schedule'
import { buildTimetableEdit, type TimetableDraft } from './timetableDraft'
import { findExceededLimit } from './timetableLimits'
import { useAcknowledgeTimetable } from './useAcknowledgedTimetable'

/** Builds a save on top of `timetable`. New ids must come from `createUuid`, which repeats them on a retry. */
type Builder<Result> = (timetable: Timetable, createUuid: () => string) => Result

export type TimetableEdit = Omit<TimetableEditRequest, 'baseVersion'>

/** The version on which a refused save was based, and the one that another maintainer saved first. */
export type VersionConflict = { before: Timetable; after: Timetable }

export type TimetablePublisher = ReturnType<typeof usePublishTimetable>

/**
 * Saves edits of the followed timetable. A section's save names the version that the editor last saw, and never one
 * that polling brought meanwhile. A personal timetable's save is queued. Both resolve to whether they succeeded.
 */
export function usePublishTimetable() {
  const { device } = useServices()
  const { sync } = useUserSession()
  const currentTimetable = useStudentData(selectTimetable)
  const today = useToday()
  const isOnline = useIsOnline()
  const enqueueWrites = useEnqueueWrites()
  const acknowledgeTimetable = useAcknowledgeTimetable()
  const [seenTimetable, setSeenTimetable] = useState(currentTimetable)
  const [conflict, setConflict] = useState<VersionConflict | null>(null)
  const [limitMessage, setLimitMessage] = useState<string | null>(null)
  // After a lost reply the server recognises the retry only if it carries the same ids.
  const issuedUuids = useRef<string[]>([])
  const mutation = useServerMutation((client, body: TimetableEditRequest) =>
    saveTimetable({ client, path: { timetableId: seenTimetable.id }, body }),
  )
  const isPersonal = currentTimetable.ownerType === 'user'
  const needsConnection = !isPersonal && !isOnline

  function rebaseOn(timetable: Timetable): void {
    issuedUuids.current = []
    setSeenTimetable(timetable)
    mutation.reset()
  }

  async function publishToSection(buildEdit: Builder<TimetableEdit>): Promise<boolean> {
    let uuidCount = 0
    const edit = buildEdit(seenTimetable, () => (issuedUuids.current[uuidCount++] ??= device.createUuid()))
    try {
      const savedTimetable = await mutation.mutateAsync({ ...edit, baseVersion: seenTimetable.version })
      acknowledgeTimetable(savedTimetable)
      rebaseOn(savedTimetable)
      return true
    } catch (error) {
      if (!isRequestFailure(error)) throw error
      const latest = selectTimetable(sync.requireData())
      if (hasErrorCode(error, 'version_conflict') && latest.version !== seenTimetable.version) {
        setConflict({ before: seenTimetable, after: latest })
        rebaseOn(latest)
      }
      return false
    }
  }

  async function enqueuePersonalEdit(buildEdit: Builder<TimetableEdit>): Promise<boolean> {
    const timetable = selectTimetable(sync.requireData())
    const edit = { ...buildEdit(timetable, device.createUuid), baseVersion: null }
    // The server would refuse the edit only after its form has closed and its draft is gone.
    const exceededLimit = findExceededLimit(applyTimetableEdit(timetable, edit), today)
    setLimitMessage(exceededLimit && MESSAGE_BY_CODE[exceededLimit])
    if (exceededLimit) return false
    return enqueueWrites(() => [{ kind: 'personalTimetable', timetableId: timetable.id, edit }])
  }

  async function publishEdit(buildEdit: Builder<TimetableEdit>): Promise<boolean> {
    setConflict(null)
    if (needsConnection) return false
    return isPersonal ? enqueuePersonalEdit(buildEdit) : publishToSection(buildEdit)
  }

  function publishDraft(buildDraft: Builder<TimetableDraft>, { scanId }: { scanId?: string } = {}): Promise<boolean> {
    return publishEdit((timetable, createUuid) => ({
      ...buildTimetableEdit(timetable, buildDraft(timetable, createUuid), today, createUuid),
      scanId,
    }))
  }

  return {
    baseTimetable: isPersonal ? currentTimetable : seenTimetable,
    isPublishing: mutation.isPending,
    errorMessage: mutation.error ? describeError(mutation.error) : limitMessage,
    needsConnection,
    conflict,
    dismissConflict: () => setConflict(null),
    publishDraft,
    publishEdit,
  }
}

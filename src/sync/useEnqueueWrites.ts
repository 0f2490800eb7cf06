import { useCallback } from 'react'

import { useToast } from '../ui/ToastProvider'
import type { PendingWrite } from './pendingWrite'
import {
  createSettingsWrite,
  createSubjectPreferenceWrite,
  type SettingsChanges,
  type SubjectPreferenceChanges,
} from './preferenceWrites'
import type { StudentData } from './snapshot'
import { useUserSession } from './UserSessionContext'
import { QueueStorageError } from './writeQueue'

type CreateWrites = (data: StudentData, nowMs: number) => PendingWrite[]

/**
 * Returns a function that shows writes at once and queues them for upload. It resolves to true once they are stored
 * on the device, and to false after it has rolled them back and told the student.
 */
export function useEnqueueWrites(): (createWrites: CreateWrites) => Promise<boolean> {
  const { sync } = useUserSession()
  const { showToast } = useToast()

  return useCallback(
    async (createWrites) => {
      try {
        await sync.enqueueWrites(createWrites(sync.requireData(), Date.now()))
        return true
      } catch (error) {
        if (!(error instanceof QueueStorageError)) throw error
        showToast({ message: "Couldn't save that. Free some space on your phone and try again." })
        return false
      }
    },
    [showToast, sync],
  )
}

export function useUpdateSettings(): (changes: SettingsChanges) => Promise<boolean> {
  const enqueueWrites = useEnqueueWrites()
  return (changes) => enqueueWrites(({ account }, nowMs) => [createSettingsWrite(account, changes, nowMs)])
}

export function useUpdateSubjectPreference(): (
  subjectId: string,
  changes: SubjectPreferenceChanges,
) => Promise<boolean> {
  const enqueueWrites = useEnqueueWrites()
  return (subjectId, changes) =>
    enqueueWrites(({ account }, nowMs) => [createSubjectPreferenceWrite(account, subjectId, changes, nowMs)])
}

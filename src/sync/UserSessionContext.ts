import { useStore } from 'zustand'

import { createRequiredContext } from '../common/createRequiredContext'
import type { StudentData } from './snapshot'
import type { SyncState } from './syncEngine'
import type { UserSession } from './userSession'

export const [UserSessionContext, useUserSession] = createRequiredContext<UserSession>('UserSessionContext')

/** `select` must return the same reference for the same state: a field, a primitive or a memoised selector's result. */
export function useSyncState<Selection>(select: (state: SyncState) => Selection): Selection {
  return useStore(useUserSession().sync.store, select)
}

/** Reads the student's data, pending writes included. `select` follows the rule of `useSyncState`. */
export function useStudentData<Selection>(select: (data: StudentData) => Selection): Selection {
  return useSyncState(({ data }) => {
    if (!data) throw new Error('useStudentData was called before the first sync')
    return select(data)
  })
}

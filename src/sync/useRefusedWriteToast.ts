import { useEffect } from 'react'

import { describeError } from '../api/describeError'
import { formatDate } from '../time/format'
import { useToast } from '../ui/ToastProvider'
import type { RefusedWrite } from './syncEngine'
import { useSyncState, useUserSession } from './UserSessionContext'

function describeRefusal({ write, error }: RefusedWrite): string {
  const change = write.kind === 'record' ? `Your mark for ${formatDate(write.record.date)}` : 'Your change'
  return `${change} couldn't be saved and was undone. ${describeError(error)}`
}

/** Tells the student of each write that the server refused, including those refused in the background. */
export function useRefusedWriteToast(): void {
  const { sync } = useUserSession()
  const { showToast } = useToast()
  const refusedWrites = useSyncState((state) => state.refusedWrites)

  useEffect(() => {
    if (refusedWrites.length === 0) return
    showToast({ message: [...new Set(refusedWrites.map(describeRefusal))].join('\n') })
    sync.store.setState((state) => ({ refusedWrites: state.refusedWrites.slice(refusedWrites.length) }))
  }, [refusedWrites, showToast, sync])
}

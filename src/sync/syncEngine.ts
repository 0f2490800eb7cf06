import { onlineManager, type QueryClient, replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'

import { isRefusal, isRequestFailure } from '../api/errors'
import { createSerialRunner } from '../common/createSerialRunner'
import type { DocumentStore } from '../storage/documentStore'
import { applyPendingWrites } from './applyPendingWrites'
import type { PendingWrite } from './pendingWrite'
import { describeRefusal, loadRefusalMessages, saveRefusalMessages } from './refusalMessages'
import { mergeSyncResult, type Snapshot, type StudentData } from './snapshot'
import { loadSnapshot, saveSnapshot } from './snapshotStorage'
import type { SyncServer } from './syncServer'
import { openWriteQueue, type QueueEntry } from './writeQueue'

const SNAPSHOT_QUERY_KEY = ['snapshot']
const SLOW_SYNC_THRESHOLD_MS = 1000

export type SyncState = {
  /** The snapshot with pending writes applied; null until the first sync or cache restore. */
  data: StudentData | null
  pendingWriteCount: number
  isSyncSlow: boolean
  consecutiveFailureCount: number
  /** Describes the writes that were rolled back and that the student has not been told of. */
  refusalMessages: string[]
}

type SyncEngineOptions = {
  server: SyncServer
  queryClient: QueryClient
  snapshotDocuments: DocumentStore
  queueDocuments: DocumentStore
  reportError(error: unknown): void
}

export type SyncEngine = Awaited<ReturnType<typeof openSyncEngine>>

/** Restores one user's cache and queue, and keeps them in step with the server. It needs no React tree. */
export async function openSyncEngine(options: SyncEngineOptions) {
  const { server, queryClient, snapshotDocuments, queueDocuments, reportError } = options
  const storedRefusalMessages = await loadRefusalMessages(snapshotDocuments)
  const store = createStore<SyncState>(() => ({
    data: null,
    pendingWriteCount: 0,
    isSyncSlow: false,
    consecutiveFailureCount: 0,
    refusalMessages: storedRefusalMessages,
  }))
  const queue = await openWriteQueue(queueDocuments, publishData)
  const uploadedEntries = new WeakSet<QueueEntry>()
  let isClosed = false

  const getSnapshot = (): Snapshot | null => queryClient.getQueryData<Snapshot | null>(SNAPSHOT_QUERY_KEY) ?? null

  function setSnapshot(snapshot: Snapshot | null): void {
    queryClient.setQueryData(SNAPSHOT_QUERY_KEY, snapshot)
    publishData()
  }

  function publishData(): void {
    const snapshot = getSnapshot()
    const writes = queue.getEntries().map((entry) => entry.write)
    const data = snapshot && applyPendingWrites(snapshot, writes)
    store.setState((state) => ({ data: replaceEqualDeep(state.data, data), pendingWriteCount: writes.length }))
  }

  async function setRefusalMessages(refusalMessages: string[]): Promise<void> {
    store.setState({ refusalMessages })
    if (!isClosed) await saveRefusalMessages(snapshotDocuments, refusalMessages).catch(reportError)
  }

  async function uploadWrites(): Promise<void> {
    for (const entry of queue.getEntries()) {
      if (uploadedEntries.has(entry)) continue
      try {
        await server.uploadWrite(entry.write)
        uploadedEntries.add(entry)
      } catch (error) {
        if (!isRefusal(error)) throw error
        await setRefusalMessages([...store.getState().refusalMessages, describeRefusal(entry.write, error)])
        await queue.remove([entry])
      }
    }
  }

  async function downloadChanges(): Promise<void> {
    const previous = getSnapshot()
    const snapshot = mergeSyncResult(previous, await server.fetchChanges(previous?.cursor))
    if (isClosed) return
    if (snapshot !== previous) {
      await saveSnapshot(snapshotDocuments, snapshot, previous)
      setSnapshot(snapshot)
    }
    // An uploaded write leaves the queue only now that the stored snapshot holds its outcome.
    await queue.remove(queue.getEntries().filter((entry) => uploadedEntries.has(entry)))
  }

  /** Uploads the queue in order, then downloads what changed. Rejects when either could not be completed. */
  const synchronize = createSerialRunner(async () => {
    const slowTimer = setTimeout(() => store.setState({ isSyncSlow: true }), SLOW_SYNC_THRESHOLD_MS)
    try {
      // A write that keeps failing must not keep a holiday from arriving.
      await uploadWrites().finally(downloadChanges)
      store.setState({ isSyncSlow: false, consecutiveFailureCount: 0 })
    } catch (error) {
      store.setState((state) => ({ isSyncSlow: false, consecutiveFailureCount: state.consecutiveFailureCount + 1 }))
      throw error
    } finally {
      clearTimeout(slowTimer)
    }
  })

  /** Like `synchronize`, but a failure only shows in the state, and the next poll retries. */
  async function trySynchronize(): Promise<void> {
    await synchronize().catch((error: unknown) => {
      if (!isRequestFailure(error)) reportError(error)
    })
  }

  queryClient.setQueryDefaults(SNAPSHOT_QUERY_KEY, { gcTime: Infinity })
  const restoredSnapshot = await loadSnapshot(snapshotDocuments).catch((error: unknown) => {
    reportError(error)
    return null
  })
  setSnapshot(restoredSnapshot)

  return {
    store,
    synchronize,
    trySynchronize,
    /** Returns the current data, including writes enqueued since the last render. */
    requireData(): StudentData {
      const { data } = store.getState()
      if (!data) throw new Error('Student data was read before the first sync')
      return data
    },
    /** Shows `writes` at once and resolves when they are stored on the device. */
    async enqueueWrites(writes: readonly PendingWrite[]): Promise<void> {
      await queue.append(writes)
      if (onlineManager.isOnline()) void trySynchronize()
    },
    /** Returns the distinct refusal messages and clears them. */
    takeRefusalMessages(): string[] {
      const { refusalMessages } = store.getState()
      if (refusalMessages.length > 0) void setRefusalMessages([])
      return [...new Set(refusalMessages)]
    },
    /** Erases the cache. The queue stays, and uploads when the same user signs in again. */
    async close(): Promise<void> {
      isClosed = true
      await snapshotDocuments.clear()
    },
  }
}

import type { DocumentStore } from '../storage/documentStore'
import { type PendingWrite, pendingWriteSchema } from './pendingWrite'

export type QueueEntry = { sequenceNumber: number; write: PendingWrite }

/** The device could not store a write, so it was not applied. */
export class QueueStorageError extends Error {}

const getName = (entry: QueueEntry): string => String(entry.sequenceNumber)

/**
 * Opens one user's queue of pending writes. Each write is its own document, so that no document grows without bound
 * and a corrupt one costs no other.
 */
export async function openWriteQueue(documents: DocumentStore, onChange: () => void) {
  const sequenceNumbers = (await documents.listNames()).map(Number).sort((first, second) => first - second)
  const storedWrites = await documents.readMany(sequenceNumbers.map(String), pendingWriteSchema)
  let lastSequenceNumber = sequenceNumbers.at(-1) ?? 0
  let entries: readonly QueueEntry[] = sequenceNumbers.flatMap((sequenceNumber, index) => {
    const write = storedWrites[index]
    return write ? [{ sequenceNumber, write }] : []
  })

  function setEntries(nextEntries: readonly QueueEntry[]): void {
    entries = nextEntries
    onChange()
  }

  function dropEntries(droppedEntries: readonly QueueEntry[]): void {
    const dropped = new Set(droppedEntries)
    setEntries(entries.filter((entry) => !dropped.has(entry)))
  }

  return {
    getEntries: (): readonly QueueEntry[] => entries,
    /** Applies `writes` before it returns, and resolves once they are stored. A failure rolls them back. */
    async append(writes: readonly PendingWrite[]): Promise<void> {
      const addedEntries = writes.map((write) => ({ sequenceNumber: ++lastSequenceNumber, write }))
      setEntries([...entries, ...addedEntries])
      try {
        await documents.writeMany(addedEntries.map((entry) => [getName(entry), entry.write]))
      } catch (cause) {
        dropEntries(addedEntries)
        throw new QueueStorageError(`Storing ${writes.length} pending writes failed`, { cause })
      }
    },
    async remove(removedEntries: readonly QueueEntry[]): Promise<void> {
      if (removedEntries.length === 0) return
      await documents.remove(removedEntries.map(getName))
      dropEntries(removedEntries)
    },
  }
}

import { z } from 'zod'

import { zScanJob } from '../api/generated/zod.gen'
import type { DocumentStore } from '../storage/documentStore'

const DOCUMENT_NAME = 'runningScan'

const runningScanSchema = z.object({
  scanId: zScanJob.shape.id,
  image: z.object({ uri: z.string(), width: z.number(), height: z.number() }),
})

/** An uploaded scan. It is stored until its analysis ends, so that the next launch resumes it if the app is killed. */
export type RunningScan = z.infer<typeof runningScanSchema>

export function readRunningScan(documents: DocumentStore): Promise<RunningScan | null> {
  return documents.read(DOCUMENT_NAME, runningScanSchema)
}

export function writeRunningScan(documents: DocumentStore, scan: RunningScan): Promise<void> {
  return documents.write(DOCUMENT_NAME, scan)
}

export function deleteRunningScan(documents: DocumentStore): Promise<void> {
  return documents.remove([DOCUMENT_NAME])
}

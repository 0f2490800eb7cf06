import { z } from 'zod'

import { describeError } from '../api/describeError'
import type { ApiRequestError } from '../api/errors'
import type { DocumentStore } from '../storage/documentStore'
import { formatDate } from '../time/format'
import type { PendingWrite } from './pendingWrite'

// Stored, because a write can be refused in a background task whose process ends before the app is opened.
const DOCUMENT_NAME = 'refusalMessages'

export function describeRefusal(write: PendingWrite, error: ApiRequestError): string {
  const change = write.kind === 'record' ? `Your mark for ${formatDate(write.record.date)}` : 'Your change'
  return `${change} couldn't be saved and was undone. ${describeError(error)}`
}

export async function loadRefusalMessages(documents: DocumentStore): Promise<string[]> {
  return (await documents.read(DOCUMENT_NAME, z.array(z.string()))) ?? []
}

export function saveRefusalMessages(documents: DocumentStore, messages: string[]): Promise<void> {
  return messages.length > 0 ? documents.write(DOCUMENT_NAME, messages) : documents.remove([DOCUMENT_NAME])
}

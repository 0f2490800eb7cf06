import { z } from 'zod'

import type { KeyValueStore } from '../services/services'

/** Raise it, and migrate in `parseDocument`, when a stored shape changes. */
const FORMAT_VERSION = 1

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() })

export type DocumentStore = ReturnType<typeof createDocumentStore>

/** Stores versioned JSON documents, one key each, under `namespace`. */
export function createDocumentStore(keyValueStore: KeyValueStore, namespace: string) {
  const keyPrefix = `${namespace}/`
  const toKey = (name: string): string => keyPrefix + name

  async function listNames(): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys()
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length))
  }

  /** Resolves to one entry per name: null where the document is missing or does not match `schema`. */
  async function readMany<Value>(names: string[], schema: z.ZodType<Value>): Promise<(Value | null)[]> {
    if (names.length === 0) return []
    const textByKey = new Map(await keyValueStore.multiGet(names.map(toKey)))
    return names.map((name) => parseDocument(textByKey.get(toKey(name)), schema))
  }

  async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const [value] = await readMany([name], schema)
    return value ?? null
  }

  async function writeMany(documents: [name: string, value: unknown][]): Promise<void> {
    if (documents.length === 0) return
    await keyValueStore.multiSet(documents.map(([name, value]) => [toKey(name), serializeDocument(value)]))
  }

  async function remove(names: string[]): Promise<void> {
    if (names.length > 0) await keyValueStore.multiRemove(names.map(toKey))
  }

  return {
    listNames,
    read,
    readMany,
    write: (name: string, value: unknown): Promise<void> => writeMany([[name, value]]),
    writeMany,
    remove,
    clear: async (): Promise<void> => remove(await listNames()),
  }
}

export function serializeDocument(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value })
}

export function parseDocument<Value>(text: string | null | undefined, schema: z.ZodType<Value>): Value | null {
  if (!text) return null
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value)
  } catch {
    return null
  }
}

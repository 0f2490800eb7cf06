import { weakMapMemoize } from 'reselect'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { DocumentStore } from '../storage/documentStore'
import { type ReviewDraft, reviewDraftSchema } from './reviewDraft'

/** Each kind has a draft of its own, so that manual entry never overwrites an unsaved scan. */
export type DraftKind = 'scan' | 'manual'

export type DraftStore = {
  /** `draft` is undefined until it has been read from storage. */
  store: StoreApi<{ draft: ReviewDraft | null | undefined }>
  /** Changes `store` at once, and resolves when storage has the change too. Null deletes the draft. */
  setDraft(draft: ReviewDraft | null): Promise<void>
}

/** Returns the one store of `kind` that all screens of a user share. */
export const getDraftStore = weakMapMemoize(
  (documents: DocumentStore, kind: DraftKind, reportError: (error: unknown) => void): DraftStore => {
    const documentName = `${kind}Draft`
    const store: DraftStore['store'] = createStore(() => ({ draft: undefined }))

    async function loadDraft(): Promise<void> {
      const draft = await documents.read(documentName, reviewDraftSchema).catch(reportError)
      if (store.getState().draft === undefined) store.setState({ draft: draft ?? null })
    }

    void loadDraft()
    return {
      store,
      setDraft(draft) {
        store.setState({ draft })
        return draft ? documents.write(documentName, draft) : documents.remove([documentName])
      },
    }
  },
)

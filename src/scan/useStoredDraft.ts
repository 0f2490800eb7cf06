import { useStore } from 'zustand'

import { useServices } from '../services/ServicesContext'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { useToast } from '../ui/ToastProvider'
import { type DraftKind, getDraftStore } from './draftStore'
import type { ReviewDraft } from './reviewDraft'

export type StoredDraft = {
  /** Undefined while it loads. Null when there is none for the timetable that the student follows now. */
  draft: ReviewDraft | null | undefined
  /** For callbacks that outlive a render, such as Undo. */
  getLatestDraft(): ReviewDraft | null | undefined
  replaceDraft(draft: ReviewDraft): void
  discardDraft(): void
}

export function useStoredDraft(kind: DraftKind): StoredDraft {
  const { imageSource, reportError } = useServices()
  const { showToast } = useToast()
  const { store, setDraft } = getDraftStore(useUserSession().localDocuments, kind, reportError)
  const timetableId = useStudentData(({ account }) => account.timetableId)
  const selectDraft = ({ draft }: Pick<StoredDraft, 'draft'>): StoredDraft['draft'] =>
    draft && draft.timetableId !== timetableId ? null : draft

  return {
    draft: useStore(store, selectDraft),
    getLatestDraft: () => selectDraft(store.getState()),
    replaceDraft(draft) {
      setDraft(draft).catch((error: unknown) => {
        reportError(error)
        showToast({ message: "Your draft couldn't be kept on this phone. Save it before you close the app." })
      })
    },
    discardDraft() {
      setDraft(null).catch(reportError)
      if (kind === 'scan') imageSource.deleteStoredImage().catch(reportError)
    },
  }
}

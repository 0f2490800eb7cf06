import { useQuery } from '@tanstack/react-query'

import type { PickedImage } from '../services/imageSource'
import { useServices } from '../services/ServicesContext'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { useToast } from '../ui/ToastProvider'
import { type ReviewDraft, reviewDraftSchema } from './reviewDraft'

/** Each kind has a draft of its own, so that manual entry never overwrites an unsaved scan. */
export type DraftKind = 'scan' | 'manual'

export type StoredDraft = {
  /** Undefined while it loads. Null when there is none for the timetable that the student follows now. */
  draft: ReviewDraft | null | undefined
  /** Applies `update` to the latest draft, or to `initialDraft` if none is stored. */
  updateDraft(initialDraft: ReviewDraft, update: (draft: ReviewDraft) => ReviewDraft): void
  replaceDraft(draft: ReviewDraft): void
  discardDraft(): void
}

/** The query cache holds the draft for every screen, and each change is written through to storage. */
export function useStoredDraft(kind: DraftKind): StoredDraft {
  const { localDocuments, queryClient } = useUserSession()
  const { imageSource, reportError } = useServices()
  const { showToast } = useToast()
  const timetableId = useStudentData(({ account }) => account.timetableId)
  const documentName = `${kind}Draft`
  const queryKey = ['reviewDraft', kind]
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => localDocuments.read(documentName, reviewDraftSchema),
    staleTime: 'static',
    gcTime: Infinity,
  })
  const selectCurrent = (draft: ReviewDraft | null | undefined): ReviewDraft | null =>
    draft?.timetableId === timetableId ? draft : null

  function replaceDraft(draft: ReviewDraft): void {
    queryClient.setQueryData(queryKey, draft)
    localDocuments.write(documentName, draft).catch((error: unknown) => {
      reportError(error)
      showToast({ message: "Your draft couldn't be kept on this phone. Save it before you close the app." })
    })
  }

  return {
    draft: data === undefined && !isError ? undefined : selectCurrent(data),
    replaceDraft,
    updateDraft(initialDraft, update) {
      replaceDraft(update(selectCurrent(queryClient.getQueryData<ReviewDraft | null>(queryKey)) ?? initialDraft))
    },
    discardDraft() {
      queryClient.setQueryData(queryKey, null)
      localDocuments.remove([documentName]).catch(reportError)
      if (kind === 'scan') imageSource.deleteStoredImage().catch(reportError)
    },
  }
}

/** Null in manual entry, while the photo loads, and if it is gone. Review works without it. */
export function useDraftPhoto({ scan }: ReviewDraft): PickedImage | null {
  const { imageSource } = useServices()
  const { data: uri } = useQuery({
    queryKey: ['reviewPhoto', scan?.id],
    queryFn: () => (scan ? imageSource.getStoredImageUri(scan.id) : null),
    staleTime: 'static',
  })
  return scan && uri ? { uri, width: scan.photoWidth, height: scan.photoHeight } : null
}

import { useQuery } from '@tanstack/react-query'

import type { PickedImage } from '../services/imageSource'
import { useServices } from '../services/ServicesContext'
import type { ReviewDraft } from './reviewDraft'

/** It is shown after `quarterTurnCount` clockwise turns. Its size and its rows' boxes are those before the turns. */
export type DraftPhoto = PickedImage & { quarterTurnCount: number }

/** Null in manual entry, while the photo loads, and if it is gone. Review works without it. */
export function useDraftPhoto({ scan, quarterTurnCount }: ReviewDraft): DraftPhoto | null {
  const { imageSource } = useServices()
  const { data: uri } = useQuery({
    queryKey: ['reviewPhoto', scan?.id],
    queryFn: () => (scan ? imageSource.getStoredImageUri(scan.id) : null),
    staleTime: 'static',
  })
  return scan && uri ? { uri, width: scan.photoWidth, height: scan.photoHeight, quarterTurnCount } : null
}

import { useQuery } from '@tanstack/react-query'

import type { PickedImage } from '../services/imageSource'
import { useServices } from '../services/ServicesContext'
import type { ReviewDraft } from './reviewDraft'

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

import { useWindowDimensions } from 'react-native'

import type { ReviewRow } from './reviewDraft'
import type { DraftPhoto } from './useDraftPhoto'
import { ZoomablePhoto } from './ZoomablePhoto'

const WINDOW_FRACTION = 0.16
/** Leaves the cell's neighbours in view. */
const CELL_FILL = 0.65

/** The part of the photo from which `row` was read. */
export function CellPhoto({ photo, row }: { photo: DraftPhoto | null; row: ReviewRow | undefined }) {
  const { height } = useWindowDimensions()
  if (!photo || !row?.boundingBox) return null
  return (
    <ZoomablePhoto
      photo={photo}
      height={height * WINDOW_FRACTION}
      highlight={row.boundingBox}
      focus={{ box: row.boundingBox, fill: CELL_FILL }}
    />
  )
}

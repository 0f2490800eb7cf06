import { useWindowDimensions, View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, radii } from '../theme/tokens'
import { Button } from '../ui/Button'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { encloseBoxes } from './photoViewport'
import type { ReviewRow } from './reviewDraft'
import type { DraftPhoto } from './useDraftPhoto'
import { ZoomablePhoto } from './ZoomablePhoto'

const WINDOW_FRACTIONS = { inline: 0.22, enlarged: 0.54 }
/** Inline, the day and time headers around the classes stay in view. Enlarged, the text is large enough to read. */
const TABLE_FILLS = { inline: 0.75, enlarged: 1.8 }

type ReviewPhotoProps = { photo: DraftPhoto; rows: ReviewRow[]; selectedRow: ReviewRow | null }

function TablePhoto({ photo, rows, selectedRow, size }: ReviewPhotoProps & { size: 'inline' | 'enlarged' }) {
  const { height } = useWindowDimensions()
  const tableBox = encloseBoxes(rows.flatMap(({ boundingBox }) => boundingBox ?? []))
  return (
    <ZoomablePhoto
      photo={photo}
      height={height * WINDOW_FRACTIONS[size]}
      highlight={selectedRow?.boundingBox ?? null}
      focus={{ box: tableBox, fill: TABLE_FILLS[size] }}
    />
  )
}

export function ReviewPhoto({ onEnlarge, ...props }: ReviewPhotoProps & { onEnlarge(): void }) {
  const styles = useStyles()
  return (
    <View>
      <TablePhoto {...props} size="inline" />
      <View style={styles.enlargeButton}>
        <IconButton icon="expand-outline" label="Enlarge photo" onPress={onEnlarge} />
      </View>
    </View>
  )
}

export function PhotoSheet({ onRotate, onClose, ...props }: ReviewPhotoProps & { onRotate(): void; onClose(): void }) {
  const footer = <Button variant="secondary" icon="refresh" label="Rotate" onPress={onRotate} />
  return (
    <Sheet visible title="Your photo" subtitle="Drag to move. Pinch or tap to zoom." footer={footer} onClose={onClose}>
      <TablePhoto {...props} size="enlarged" />
    </Sheet>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  enlargeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}))

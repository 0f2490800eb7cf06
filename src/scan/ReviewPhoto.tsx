import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'

import type { PickedImage } from '../services/imageSource'
import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, radii } from '../theme/tokens'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { encloseBoxes } from './photoViewport'
import type { ReviewRow } from './reviewDraft'
import { ZoomablePhoto } from './ZoomablePhoto'

const WINDOW_FRACTIONS = { inline: 0.22, enlarged: 0.62 }
/** Inline, the day and time headers around the classes stay in view. Enlarged, the text is large enough to read. */
const TABLE_FILLS = { inline: 0.75, enlarged: 1.8 }

type ReviewPhotoProps = { photo: PickedImage; rows: ReviewRow[]; selectedRow: ReviewRow | null }

export function ReviewPhoto({ photo, rows, selectedRow }: ReviewPhotoProps) {
  const styles = useStyles()
  const { height } = useWindowDimensions()
  const [isEnlarged, setIsEnlarged] = useState(false)
  const tableBox = encloseBoxes(rows.flatMap(({ boundingBox }) => boundingBox ?? []))

  const renderPhoto = (size: keyof typeof WINDOW_FRACTIONS) => (
    <ZoomablePhoto
      photo={photo}
      height={height * WINDOW_FRACTIONS[size]}
      highlight={selectedRow?.boundingBox ?? null}
      focus={{ box: tableBox, fill: TABLE_FILLS[size] }}
    />
  )

  return (
    <View>
      {renderPhoto('inline')}
      <View style={styles.enlargeButton}>
        <IconButton icon="expand-outline" label="Enlarge photo" onPress={() => setIsEnlarged(true)} />
      </View>
      <Sheet
        visible={isEnlarged}
        title="Your photo"
        subtitle="Drag to move. Pinch or tap to zoom."
        onClose={() => setIsEnlarged(false)}
      >
        {renderPhoto('enlarged')}
      </Sheet>
    </View>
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

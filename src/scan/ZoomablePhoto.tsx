import { Image } from 'expo-image'
import { useState } from 'react'
import { Animated, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'

import type { BoundingBox } from '../api/generated/types.gen'
import { createStylesHook } from '../theme/createStylesHook'
import { palette } from '../theme/palette'
import { durations, radii, spacing } from '../theme/tokens'
import { useAnimatedNumber } from '../ui/useAnimatedNumber'
import { CellHighlight } from './CellHighlight'
import {
  fitPhoto,
  focusViewport,
  panViewport,
  type PhotoFocus,
  type PhotoLayout,
  rotateBox,
  rotateSize,
  type Size,
  toggleZoom,
  type Viewport,
  zoomViewport,
} from './photoViewport'
import type { DraftPhoto } from './useDraftPhoto'

type ZoomablePhotoProps = {
  photo: DraftPhoto
  height: number
  highlight: BoundingBox | null
  /** What is in view at first. */
  focus: PhotoFocus
}

/** Zooms by pinch or tap, and pans by drag. */
export function ZoomablePhoto({ height, ...props }: ZoomablePhotoProps) {
  const styles = useStyles()
  const { quarterTurnCount } = props.photo
  const [frame, setFrame] = useState<Size | null>(null)

  // On Android a sheet is a window of its own, outside the app's gesture root.
  return (
    <GestureHandlerRootView style={[styles.frame, { height }]}>
      <View
        accessible
        role="img"
        aria-label="Your timetable photo"
        style={styles.window}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        {frame && frame.width > 0 && (
          <PhotoCanvas
            key={`${frame.width}-${quarterTurnCount}`}
            layout={fitPhoto(frame, rotateSize(props.photo, quarterTurnCount))}
            {...props}
          />
        )}
      </View>
    </GestureHandlerRootView>
  )
}

type PhotoCanvasProps = Omit<ZoomablePhotoProps, 'height'> & { layout: PhotoLayout }

function PhotoCanvas({ layout, photo, highlight, focus }: PhotoCanvasProps) {
  const styles = useStyles()
  const { quarterTurnCount } = photo
  const [initialViewport] = useState(() =>
    focusViewport(layout, { ...focus, box: rotateBox(focus.box, quarterTurnCount) }),
  )
  const [{ viewport, duration }, setMotion] = useState({ viewport: initialViewport, duration: 0 })
  const animation = { duration, useNativeDriver: true }
  const transform = [
    { translateX: useAnimatedNumber(viewport.x, animation) },
    { translateY: useAnimatedNumber(viewport.y, animation) },
    { scale: useAnimatedNumber(viewport.scale, animation) },
  ]

  function moveViewport(update: (current: Viewport) => Viewport, nextDuration = 0): void {
    setMotion((current) => ({ viewport: update(current.viewport), duration: nextDuration }))
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveViewport((current) => zoomViewport(layout, current, scaleChange, { x: focalX, y: focalY })),
    )
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(viewport.scale > 1)
    .onChange(({ changeX, changeY }) =>
      moveViewport((current) => panViewport(layout, current, { x: changeX, y: changeY })),
    )
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      moveViewport((current) => toggleZoom(layout, current, initialViewport, { x, y }), durations.slow),
    )

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
      <View collapsable={false} style={[styles.fill, styles.centred]}>
        <Animated.View style={[layout.photo, styles.photo, styles.centred, { transform }]}>
          <View
            style={[
              rotateSize(layout.photo, quarterTurnCount),
              { transform: [{ rotate: `${90 * quarterTurnCount}deg` }] },
            ]}
          >
            <Image source={photo.uri} allowDownscaling={false} style={styles.image} />
          </View>
          {highlight && (
            <CellHighlight
              box={rotateBox(highlight, quarterTurnCount)}
              photoSize={layout.photo}
              scale={viewport.scale}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { padding: spacing.control, borderRadius: radii.card, backgroundColor: colors.inset },
  window: { flex: 1, borderRadius: radii.md, overflow: 'hidden' },
  fill: { flex: 1 },
  // A transparent image is read on white.
  image: { flex: 1, backgroundColor: palette.white },
  centred: { alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
}))

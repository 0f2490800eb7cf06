import type { BoundingBox } from '../api/generated/types.gen'

export type Size = { width: number; height: number }
export type Point = { x: number; y: number }

/** The photo's magnification, and the offset of its centre from the frame's centre, in points. */
export type Viewport = Point & { scale: number }

/** `photo` is the size at which the whole photo fits `frame`. */
export type PhotoLayout = { frame: Size; photo: Size }

export const FULL_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 }

const MAX_SCALE = 12
const TAP_SCALE = 3
/** The part of the frame that a focused cell fills, which leaves its neighbours in view. */
const FOCUS_FILL = 0.6

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

export function fitPhoto(frame: Size, image: Size): PhotoLayout {
  const scale = Math.min(frame.width / image.width, frame.height / image.height)
  return { frame, photo: { width: image.width * scale, height: image.height * scale } }
}

/** Moves the photo by `offset`, but no edge of it further into the frame than it has to be. */
export function panViewport({ frame, photo }: PhotoLayout, { scale, x, y }: Viewport, offset: Point): Viewport {
  const maxX = Math.max(0, (photo.width * scale - frame.width) / 2)
  const maxY = Math.max(0, (photo.height * scale - frame.height) / 2)
  return { scale, x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY) }
}

/** Magnifies by `factor`. The part of the photo under `anchor`, a point of the frame, stays where it is. */
export function zoomViewport(layout: PhotoLayout, viewport: Viewport, factor: number, anchor: Point): Viewport {
  const scale = clamp(viewport.scale * factor, 1, MAX_SCALE)
  const growth = scale / viewport.scale - 1
  const offset = {
    x: (viewport.x - (anchor.x - layout.frame.width / 2)) * growth,
    y: (viewport.y - (anchor.y - layout.frame.height / 2)) * growth,
  }
  return panViewport(layout, { ...viewport, scale }, offset)
}

export function toggleZoom(layout: PhotoLayout, viewport: Viewport, anchor: Point): Viewport {
  if (viewport.scale > 1) return FULL_VIEWPORT
  // A tall screenshot is a narrow strip in a wide frame, so it must at least fill the frame's width.
  return zoomViewport(layout, viewport, Math.max(TAP_SCALE, layout.frame.width / layout.photo.width), anchor)
}

export function focusViewport(layout: PhotoLayout, box: BoundingBox): Viewport {
  const { frame, photo } = layout
  const fillingScale = Math.min(frame.width / (box.width * photo.width), frame.height / (box.height * photo.height))
  const scale = clamp(fillingScale * FOCUS_FILL, 1, MAX_SCALE)
  const offset = {
    x: (0.5 - box.x - box.width / 2) * photo.width * scale,
    y: (0.5 - box.y - box.height / 2) * photo.height * scale,
  }
  return panViewport(layout, { ...FULL_VIEWPORT, scale }, offset)
}

import type { BoundingBox } from '../api/generated/types.gen'

export type Size = { width: number; height: number }
export type Point = { x: number; y: number }

/** The photo's magnification, and the offset of its centre from the frame's centre, in points. */
export type Viewport = Point & { scale: number }

/** `photo` is the size at which the whole photo fits `frame`. */
export type PhotoLayout = { frame: Size; photo: Size }

/** A part of the photo, and the fraction of the frame that it fills. */
export type PhotoFocus = { box: BoundingBox; fill: number }

export const FULL_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 }

const MAX_SCALE = 20
const TAP_SCALE = 3

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value))

export function rotateSize({ width, height }: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width }
}

/** Returns where `box` lies once its photo has been turned clockwise. */
export function rotateBox(box: BoundingBox, quarterTurnCount: number): BoundingBox {
  if (quarterTurnCount === 0) return box
  return rotateBox({ x: 1 - box.y - box.height, y: box.x, ...rotateSize(box, 1) }, quarterTurnCount - 1)
}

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

/** Magnifies about `anchor`, or returns to `initial` when the photo is magnified beyond it already. */
export function toggleZoom(layout: PhotoLayout, viewport: Viewport, initial: Viewport, anchor: Point): Viewport {
  return viewport.scale > initial.scale ? initial : zoomViewport(layout, viewport, TAP_SCALE, anchor)
}

/** Returns the smallest box around `boxes`, or the whole photo when there are none. */
export function encloseBoxes(boxes: BoundingBox[]): BoundingBox {
  if (boxes.length === 0) return { x: 0, y: 0, width: 1, height: 1 }
  const x = Math.min(...boxes.map((box) => box.x))
  const y = Math.min(...boxes.map((box) => box.y))
  const right = Math.max(...boxes.map((box) => box.x + box.width))
  const bottom = Math.max(...boxes.map((box) => box.y + box.height))
  return { x, y, width: right - x, height: bottom - y }
}

export function focusViewport(layout: PhotoLayout, { box, fill }: PhotoFocus): Viewport {
  const { frame, photo } = layout
  const fillingScale = Math.min(frame.width / (box.width * photo.width), frame.height / (box.height * photo.height))
  const scale = clamp(fillingScale * fill, 1, MAX_SCALE)
  const offset = {
    x: (0.5 - box.x - box.width / 2) * photo.width * scale,
    y: (0.5 - box.y - box.height / 2) * photo.height * scale,
  }
  return panViewport(layout, { ...FULL_VIEWPORT, scale }, offset)
}

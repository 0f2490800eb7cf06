import {
  encloseBoxes,
  fitPhoto,
  focusViewport,
  FULL_VIEWPORT,
  panViewport,
  rotateBox,
  toggleZoom,
  zoomViewport,
} from './photoViewport'

const layout = fitPhoto({ width: 400, height: 200 }, { width: 2000, height: 1000 })

test('a tall photo is fitted by its height', () => {
  expect(fitPhoto(layout.frame, { width: 500, height: 1000 }).photo).toEqual({ width: 100, height: 200 })
})

test('a pinch keeps the point under the fingers in place', () => {
  expect(zoomViewport(layout, FULL_VIEWPORT, 2, { x: 300, y: 50 })).toEqual({ scale: 2, x: -100, y: 50 })
})

test('a pinch cannot make the photo smaller than its frame', () => {
  expect(zoomViewport(layout, FULL_VIEWPORT, 0.5, { x: 200, y: 100 }).scale).toBe(1)
})

test("a drag stops at the photo's edge", () => {
  expect(panViewport(layout, { scale: 2, x: 0, y: 0 }, { x: 999, y: -999 })).toEqual({ scale: 2, x: 200, y: -100 })
})

test('a tap on a magnified photo shows all of it', () => {
  expect(toggleZoom(layout, { scale: 3, x: 10, y: 10 }, FULL_VIEWPORT, { x: 0, y: 0 })).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  })
})

test('a focused cell is centred', () => {
  const viewport = focusViewport(layout, { box: { x: 0.25, y: 0.25, width: 0.125, height: 0.125 }, fill: 0.6 })

  expect(viewport).toEqual({ scale: 4.8, x: 360, y: 180 })
})

test('the box around two cells reaches their outer edges', () => {
  const size = { width: 0.25, height: 0.25 }

  expect(
    encloseBoxes([
      { ...size, x: 0.25, y: 0.5 },
      { ...size, x: 0.5, y: 0.25 },
    ]),
  ).toEqual({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 })
})

test('a quarter turn moves the top left cell to the top right', () => {
  expect(rotateBox({ x: 0, y: 0, width: 0.5, height: 0.25 }, 1)).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 })
})

import Svg, { G, Path, Rect } from 'react-native-svg'

import { heroColors, lightColors } from '../theme/colors'
import { themes } from '../theme/themes'
import type { SubjectColour } from '../theme/subjectColours'

const CELL = { width: 30, height: 15, gap: 4 }
const GRID_ORIGIN = { x: 76, y: 44 }
const VIEWFINDER_PATH =
  'M22 32V18a12 12 0 0 1 12-12h14M252 6h14a12 12 0 0 1 12 12v14M278 130v14a12 12 0 0 1-12 12h-14M48 156H34a12 12 0 0 1-12-12v-14'

const WEEK: (SubjectColour | null)[][] = [
  ['green', 'blue', 'orange', null, 'violet'],
  ['blue', 'violet', 'pink', 'green', null],
  ['violet', 'green', null, 'blue', 'orange'],
  ['pink', 'blue', 'violet', 'orange', 'orange'],
  ['orange', null, 'green', 'pink', 'blue'],
]

const getCellX = (columnIndex: number): number => GRID_ORIGIN.x + columnIndex * (CELL.width + CELL.gap + 2)
const getCellY = (rowIndex: number): number => GRID_ORIGIN.y + rowIndex * (CELL.height + CELL.gap)

/** A timetable inside a viewfinder, for a `HeroCard`. The paper is white in both themes. */
export function FramingIllustration({ height }: { height: number }) {
  const labelColour = lightColors.fieldBorder
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 300 162">
      <Path d={VIEWFINDER_PATH} fill="none" stroke={heroColors.text} strokeWidth={4} strokeLinecap="round" />
      <Rect x={37} y={18} width={226} height={126} rx={8} fill={lightColors.card} />
      {WEEK.map((cells, rowIndex) => (
        <G key={rowIndex}>
          <Rect x={getCellX(rowIndex) + 6} y={30} width={20} height={5} rx={2.5} fill={labelColour} />
          <Rect x={48} y={getCellY(rowIndex) + 5} width={18} height={5} rx={2.5} fill={labelColour} />
          {cells.map((colour, columnIndex) => (
            <Rect
              key={columnIndex}
              x={getCellX(columnIndex)}
              y={getCellY(rowIndex)}
              width={CELL.width + 2}
              height={CELL.height}
              rx={4}
              fill={colour ? themes.light.subjectColours[colour].stripe : lightColors.inset}
              fillOpacity={colour ? 0.55 : 1}
            />
          ))}
        </G>
      ))}
    </Svg>
  )
}

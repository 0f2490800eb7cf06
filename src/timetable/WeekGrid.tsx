import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { joinDetails } from '../common/text'
import { borderWidths, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { getWeekday, type LocalDate, MINUTES_PER_HOUR } from '../time/calendar'
import { formatDate, formatWeekday } from '../time/format'
import { useNow } from '../time/useClock'
import { DateStripCell } from '../ui/DateStripCell'
import type { DaySchedule, Occurrence } from './occurrences'
import { listAllOccurrences } from './timetableView'
import { WeekGridAxis } from './WeekGridAxis'
import { WeekGridColumn } from './WeekGridColumn'
import { getHourRange, listGridDays } from './weekGridLayout'

const AXIS_WIDTH = 40
const HOUR_HEIGHT = 54

type Props = { week: DaySchedule[]; onOpenDay(date: LocalDate): void; onOpen(occurrence: Occurrence): void }

/** The week on a time axis, one column a day. */
export function WeekGrid({ week, onOpenDay, onOpen }: Props) {
  const now = useNow()
  const window = useWindowDimensions()
  const textScale = Math.min(window.fontScale, maxFontScales.constrained)
  const axisWidth = AXIS_WIDTH * textScale
  const days = listGridDays(week)
  const columnWidth = (Math.min(window.width, sizes.contentMaxWidth) - 2 * spacing.screen - axisWidth) / days.length

  const { firstHour, lastHour } = getHourRange(days.flatMap(listAllOccurrences))
  const getOffset = (minuteOfDay: number): number =>
    (minuteOfDay / MINUTES_PER_HOUR - firstHour) * HOUR_HEIGHT * textScale
  const height = getOffset(lastHour * MINUTES_PER_HOUR)
  const metrics = { axisWidth, columnWidth, textScale, getOffset }
  const currentTime = week.some(({ date }) => date === now.date) ? now.time : null

  return (
    <View testID="week-grid" style={styles.grid}>
      <View style={[styles.headings, { marginLeft: axisWidth }]}>
        {days.map(({ date, holiday }) => (
          <DateStripCell
            key={date}
            day={{
              key: date,
              label: formatWeekday(getWeekday(date), 'short'),
              dayNumber: Number(formatDate(date, 'day')),
              'aria-label': joinDetails(formatDate(date, 'long'), holiday?.name),
              isTinted: holiday !== null,
            }}
            isSelected={date === now.date}
            onPress={() => onOpenDay(date)}
          />
        ))}
      </View>
      <View style={[styles.columns, { height, paddingLeft: axisWidth }]}>
        <WeekGridAxis firstHour={firstHour} lastHour={lastHour} metrics={metrics} currentTime={currentTime} />
        {days.map((day) => (
          <WeekGridColumn key={day.date} day={day} metrics={metrics} onOpen={onOpen} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md, paddingBottom: spacing.sm },
  headings: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: borderWidths.regular },
  columns: { flexDirection: 'row' },
})

import { useWindowDimensions, View } from 'react-native'

import { joinDetails } from '../common/text'
import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { fromMinuteOfDay, getWeekday, type LocalDate, MINUTES_PER_HOUR, toMinuteOfDay } from '../time/calendar'
import { formatDate, formatWeekday } from '../time/format'
import { useNow, useTimeFormat } from '../time/useClock'
import { DateStripCell } from '../ui/DateStripCell'
import { Text } from '../ui/Text'
import type { DaySchedule, Occurrence } from './occurrences'
import { listAllOccurrences } from './timetableView'
import { WeekGridColumn } from './WeekGridColumn'
import { getHourRange, listGridDays } from './weekGridLayout'

const AXIS_WIDTH = 36
const HOUR_HEIGHT = 60
const AXIS_LABEL_HEIGHT = 14

type Props = { week: DaySchedule[]; onOpenDay(date: LocalDate): void; onOpen(occurrence: Occurrence): void }

/** The week on a time axis, one column a day. */
export function WeekGrid({ week, onOpenDay, onOpen }: Props) {
  const styles = useStyles()
  const now = useNow()
  const { formatTime } = useTimeFormat()
  const window = useWindowDimensions()
  const textScale = Math.min(window.fontScale, maxFontScales.constrained)
  const axisWidth = AXIS_WIDTH * textScale
  const days = listGridDays(week)
  const columnWidth = (Math.min(window.width, sizes.contentMaxWidth) - 2 * spacing.screen - axisWidth) / days.length

  const { firstHour, lastHour } = getHourRange(days.flatMap(listAllOccurrences))
  const hours = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index)
  const getOffset = (minuteOfDay: number): number =>
    (minuteOfDay / MINUTES_PER_HOUR - firstHour) * HOUR_HEIGHT * textScale
  const height = getOffset(lastHour * MINUTES_PER_HOUR)
  const nowOffset = getOffset(toMinuteOfDay(now.time))
  const todayIndex = days.findIndex(({ date }) => date === now.date)
  const formatHour = (hour: number): string =>
    formatTime(fromMinuteOfDay((hour % 24) * MINUTES_PER_HOUR)).replace(':00 ', ' ')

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
        {hours.map((hour) => (
          <View key={hour} aria-hidden style={[styles.rule, { top: getOffset(hour * MINUTES_PER_HOUR) }]}>
            <Text
              variant="micro"
              tone="muted"
              tabular
              maxFontSizeMultiplier={maxFontScales.constrained}
              style={{
                width: axisWidth,
                height: AXIS_LABEL_HEIGHT * textScale,
                marginTop: (-AXIS_LABEL_HEIGHT * textScale) / 2,
              }}
            >
              {formatHour(hour)}
            </Text>
            <View style={styles.hourLine} />
          </View>
        ))}
        {days.map((day) => (
          <WeekGridColumn key={day.date} day={day} metrics={{ columnWidth, textScale, getOffset }} onOpen={onOpen} />
        ))}
        {todayIndex >= 0 && nowOffset >= 0 && nowOffset <= height && (
          <View
            testID="current-time"
            style={[styles.nowLine, { top: nowOffset, left: axisWidth + todayIndex * columnWidth, width: columnWidth }]}
          >
            <View style={styles.nowDot} />
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { gap: spacing.md, paddingBottom: spacing.sm },
  headings: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: borderWidths.regular },
  columns: { flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  hourLine: { flex: 1, height: borderWidths.regular, backgroundColor: colors.border },
  nowLine: {
    position: 'absolute',
    height: borderWidths.focus,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.tones.accent.solid,
  },
  nowDot: {
    position: 'absolute',
    left: -spacing.xs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.tones.accent.solid,
  },
}))

import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../common/text'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { formatDate } from '../time/format'
import { useNow, useTimeFormat } from '../time/useClock'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { isOngoing, type Occurrence } from './occurrences'
import { CHANGE_CHIPS, formatGroup } from './slotText'
import { fitLabel, type GridBlock } from './weekGridLayout'

/** The line height and the average character width of the micro text variant. */
const LINE_HEIGHT = 14
const CHARACTER_WIDTH = 6.2
const TEXT_INSET = spacing.xxs + borderWidths.regular

export type GridMetrics = {
  axisWidth: number
  columnWidth: number
  textScale: number
  getOffset(minuteOfDay: number): number
}

type Props = { block: GridBlock<Occurrence>; metrics: GridMetrics; onPress(): void }

export function WeekGridBlock({ block, metrics: { columnWidth, textScale, getOffset }, onPress }: Props) {
  const { colors, subjectColours } = useTheme()
  const { formatTimeRange } = useTimeFormat()
  const isNow = isOngoing(block.item, useNow())
  const { subject, date, room, group, change } = block.item
  const isCancelled = change === 'cancelled'
  const { stripe, tint, text } = subjectColours[subject.colour]

  const width = columnWidth / block.laneCount
  const top = getOffset(block.startMinute)
  const height = getOffset(block.endMinute) - top
  const lineCount = Math.max(1, Math.floor((height - 2 * TEXT_INSET) / (LINE_HEIGHT * textScale)))
  const columnCount = Math.floor((width - 2 * TEXT_INSET) / (CHARACTER_WIDTH * textScale))
  const nameLines = fitLabel(subject.name, columnCount, lineCount)
  const changeLabel = change && CHANGE_CHIPS[change].label
  const details = (block.laneCount > 1 ? [group] : [changeLabel, room, group]).filter(Boolean)

  const textProps = {
    variant: 'micro',
    color: isCancelled ? colors.textMuted : text,
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.constrained,
  } as const
  const label = joinDetails(
    subject.name,
    formatDate(date, 'long'),
    formatTimeRange(block.item),
    room,
    group && formatGroup(group),
    changeLabel,
    isNow && 'Now',
  )

  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, { top, height, width, left: block.laneIndex * width }]}
    >
      {/* The tint is translucent, so the hour lines need an opaque layer to hide behind. */}
      <View style={[styles.backing, { backgroundColor: colors.background }]}>
        <View style={[styles.block, { backgroundColor: isCancelled ? colors.inset : tint }]}>
          {!isCancelled && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
          {nameLines.map((line, index) => (
            <Text key={index} {...textProps} weight="bold" style={isCancelled && styles.struck}>
              {line}
            </Text>
          ))}
          {details.slice(0, lineCount - nameLines.length).map((detail, index) => (
            <Text key={index} {...textProps}>
              {detail}
            </Text>
          ))}
          {isNow && <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: stripe }]} />}
        </View>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { position: 'absolute', padding: borderWidths.regular },
  backing: { flex: 1, borderRadius: radii.sm, overflow: 'hidden' },
  block: { flex: 1, justifyContent: 'center', paddingHorizontal: borderWidths.regular, paddingTop: spacing.xxs },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: TEXT_INSET },
  outline: { borderWidth: borderWidths.focus, borderRadius: radii.sm },
  struck: { textDecorationLine: 'line-through' },
})

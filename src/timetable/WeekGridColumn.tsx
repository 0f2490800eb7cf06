import { StyleSheet, View } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import type { DaySchedule, Occurrence } from './occurrences'
import { listAllOccurrences } from './timetableView'
import { type GridMetrics, WeekGridBlock } from './WeekGridBlock'
import { layOutBlocks } from './weekGridLayout'

type Props = { day: DaySchedule; metrics: GridMetrics; onOpen(occurrence: Occurrence): void }

export function WeekGridColumn({ day, metrics, onOpen }: Props) {
  const { colors } = useTheme()
  if (day.holiday) {
    return (
      <View style={[styles.holiday, { backgroundColor: colors.background }]}>
        <View style={[styles.holidayPanel, { backgroundColor: colors.tones.info.fill }]}>
          <Icon name="sunny" tone="info" />
          <Text
            variant="micro"
            weight="medium"
            tone="info"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.constrained}
          >
            Holiday
          </Text>
        </View>
      </View>
    )
  }

  return (
    <View style={styles.column}>
      {layOutBlocks(listAllOccurrences(day)).map((block) => (
        <WeekGridBlock key={block.item.slotId} block={block} metrics={metrics} onPress={() => onOpen(block.item)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  holiday: { flex: 1 },
  holidayPanel: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: borderWidths.regular,
    paddingTop: spacing.md,
    borderRadius: radii.sm,
  },
})

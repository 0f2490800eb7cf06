import { StyleSheet, View } from 'react-native'

import type { Holiday } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import type { LocalDate } from '../time/calendar'
import { formatDate } from '../time/format'
import { useToday } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { Text } from '../ui/Text'
import { describeAnnouncer, formatHolidayDates, SCOPE_LABELS } from './holidayText'

function DateTile({ date, tone }: { date: LocalDate; tone: 'info' | 'neutral' }) {
  const { colors } = useTheme()
  const textProps = { tone, maxFontSizeMultiplier: maxFontScales.constrained }
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.tones[tone].fill }]}>
      <Text {...textProps} variant="micro" weight="medium">
        {formatDate(date, 'shortMonth')}
      </Text>
      <Text {...textProps} variant="headline" tabular>
        {formatDate(date, 'day')}
      </Text>
    </View>
  )
}

export function HolidayRow({ holiday, onPress }: { holiday: Holiday; onPress(): void }) {
  const today = useToday()
  const { name, scope, startDate, endDate, isExempt } = holiday
  const isInForce = !isExempt && today <= endDate
  const summary = joinDetails(formatHolidayDates(holiday), scope === 'batch' && SCOPE_LABELS.batch)

  return (
    <ListRow
      leading={<DateTile date={startDate} tone={isInForce ? 'info' : 'neutral'} />}
      title={name}
      subtitle={[summary, describeAnnouncer(holiday)].filter(Boolean).join('\n')}
      trailing={isExempt && <Chip tone="warning" label="Opted out" />}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, alignItems: 'center', padding: spacing.xs, borderRadius: radii.md },
})

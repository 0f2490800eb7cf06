import { StyleSheet, View } from 'react-native'

import { formatClassCount } from '../common/text'
import { getRecordKey } from '../sync/recordIndex'
import { useTheme } from '../theme/ThemeProvider'
import { iconSizes, radii, spacing } from '../theme/tokens'
import { Icon } from '../ui/Icon'
import { STATUS_APPEARANCES } from './statusAppearance'
import { type HistoryMonth, listRecentEntries } from './subjectHistory'

const MAX_CELL_COUNT = 48

/** One cell per class, the oldest first. */
export function RecentClassStrip({ months }: { months: HistoryMonth[] }) {
  const { tones } = useTheme().colors
  const entries = listRecentEntries(months, MAX_CELL_COUNT)
  if (entries.length === 0) return null
  const statusList = entries.map(({ status }) => status).join(', ')

  return (
    <View
      accessible
      role="img"
      aria-label={`Last ${formatClassCount(entries.length)}, oldest first: ${statusList}`}
      style={styles.strip}
    >
      {entries.map((entry) => {
        const { icon, tone } = STATUS_APPEARANCES[entry.status]
        return (
          <View key={getRecordKey(entry)} style={[styles.cell, { backgroundColor: tones[tone].fill }]}>
            <Icon name={icon} size="xs" tone={tone} />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    minWidth: iconSizes.lg,
    minHeight: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
})

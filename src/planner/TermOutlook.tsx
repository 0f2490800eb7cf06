import { View } from 'react-native'

import { formatPercent } from '../attendance/attendanceText'
import { useStudentData } from '../sync/UserSessionContext'
import { createStylesHook } from '../theme/createStylesHook'
import { radii, spacing } from '../theme/tokens'
import { useNow } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { describeShortfall, selectTermForecasts } from './termForecast'

function Figure({ value, label }: { value: string; label: string }) {
  const styles = useStyles()
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="headline" tone="heading" tabular>
        {value}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </View>
  )
}

/** What the rest of the term allows for one subject. It renders nothing without a term end or classes left. */
export function TermOutlook({ subjectId, title = 'Rest of the term' }: { subjectId: string; title?: string }) {
  const styles = useStyles()
  const now = useNow()
  const forecasts = useStudentData((data) => selectTermForecasts(data, now))
  const forecast = forecasts.find(({ current }) => current.subject.id === subjectId)
  if (!forecast) return null

  const shortfall = describeShortfall(forecast)
  return (
    <Card style={styles.card}>
      <Text variant="rowTitle">{title}</Text>
      <View style={styles.figures}>
        <Figure value={String(forecast.remainingCount)} label="Classes left" />
        <Figure value={String(forecast.missableCount ?? 0)} label="Can be missed" />
        <Figure value={formatPercent(forecast.bestPercent)} label="Best possible" />
      </View>
      {shortfall && <Banner tone="danger" icon="alert-circle-outline" message={shortfall} />}
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}))

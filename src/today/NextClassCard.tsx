import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { SubjectHintChip } from '../attendance/HintChip'
import { joinDetails } from '../common/text'
import { sizes, spacing } from '../theme/tokens'
import { useTimeFormat } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { CHANGE_CHIPS } from '../timetable/slotText'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { useFontScale } from '../ui/useFontScale'
import { useNeedsStackedLayout } from '../ui/useNeedsStackedLayout'

type Props = { occurrence: Occurrence; label: string; countdown?: string; testID?: string }

/** A coming class in a plain card. A tap opens its subject's history. */
export function NextClassCard({ occurrence, label, countdown, testID }: Props) {
  const navigation = useNavigation()
  const { formatTimeRange } = useTimeFormat()
  const textMinWidth = sizes.rowTextMinWidth * useFontScale()
  const isStacked = useNeedsStackedLayout()
  const { subject, room, change } = occurrence

  return (
    <Card
      testID={testID}
      onPress={() => navigation.navigate('SubjectHistory', { subjectId: subject.id })}
      style={styles.card}
    >
      <View style={[styles.text, { flexBasis: textMinWidth }]}>
        <Text variant="caption" weight="medium" tone="muted">
          {label}
        </Text>
        <Text variant="rowTitle">{subject.name}</Text>
        <Text variant="caption" tone="muted" tabular>
          {joinDetails(room, formatTimeRange(occurrence), change && CHANGE_CHIPS[change].label)}
        </Text>
      </View>
      <View style={[styles.figures, isStacked && styles.stackedFigures]}>
        {countdown ? (
          <Text weight="bold" tone="accent" tabular>
            {countdown}
          </Text>
        ) : null}
        <SubjectHintChip subjectId={subject.id} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1 },
  figures: { alignItems: 'flex-end', gap: spacing.xs },
  stackedFigures: { width: '100%', alignItems: 'flex-start' },
})

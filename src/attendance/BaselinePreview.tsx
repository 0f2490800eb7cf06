import { StyleSheet, View } from 'react-native'

import { formatClassCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { Card } from '../ui/Card'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { selectGoalPercent } from './attendanceOverview'
import { formatPercent } from './attendanceText'
import { type BaselineFormValues, previewBaseline } from './baselineForm'
import { getHintTone, getPercentTone, HintChip } from './HintChip'
import { selectSubjectAttendance } from './subjectAttendance'

/** The figures that `values` would give, or the current ones while `values` are invalid. */
export function BaselinePreview({ subjectId, values }: { subjectId: string; values: BaselineFormValues }) {
  const data = useStudentData((studentData) => studentData)
  const preview = previewBaseline(data, subjectId, values)
  const attendance = preview ?? selectSubjectAttendance(data, subjectId)
  if (!attendance) return null
  const { attendancePercent, hint, presentCount, heldCount } = attendance

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View>
          <Text variant="caption" weight="medium" tone="muted">
            {preview ? 'With these totals' : 'In Rollbell now'}
          </Text>
          <Text variant="largeTitle" tone={getPercentTone(hint)} tabular>
            {formatPercent(attendancePercent)}
          </Text>
        </View>
        <HintChip hint={hint} />
      </View>
      <ProgressBar
        label="Resulting attendance"
        percent={attendancePercent ?? 0}
        goalPercent={selectGoalPercent(data)}
        tone={getHintTone(hint)}
      />
      <Text variant="caption" tone="muted" tabular>
        {`${presentCount} of ${formatClassCount(heldCount)} attended`}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})

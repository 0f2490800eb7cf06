import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { sizes, spacing } from '../theme/tokens'
import { Pressable } from '../ui/Pressable'
import { ProgressBar } from '../ui/ProgressBar'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'
import { selectGoalPercent } from './attendanceOverview'
import { formatHint, formatPercent } from './attendanceText'
import { getHintTone, getPercentTone, HintChip } from './HintChip'
import type { SubjectAttendance } from './subjectAttendance'

type Props = {
  attendance: SubjectAttendance
  unmarkedCount?: number
  /** False for a subject that the student no longer takes. */
  showsHint?: boolean
}

/** One subject's figures. A tap opens its history. */
export function SubjectRow({ attendance, unmarkedCount = 0, showsHint = true }: Props) {
  const navigation = useNavigation()
  const goalPercent = useStudentData(selectGoalPercent)
  const { subject, attendancePercent, hint, presentCount, heldCount } = attendance
  const unmarkedText = unmarkedCount > 0 && `${unmarkedCount} not marked`
  const countText = heldCount > 0 ? `${presentCount}/${heldCount} attended` : 'No classes counted yet'
  const spokenFigures = heldCount > 0 && `${formatPercent(attendancePercent)}, ${presentCount} of ${heldCount} attended`

  return (
    <Pressable
      aria-label={joinDetails(subject.name, spokenFigures || countText, showsHint && formatHint(hint), unmarkedText)}
      onPress={() => navigation.navigate('SubjectHistory', { subjectId: subject.id })}
      style={styles.row}
    >
      <View style={styles.heading}>
        <SubjectStripe colour={subject.colour} />
        <Text variant="rowTitle" style={styles.name}>
          {subject.name}
        </Text>
        <View style={styles.percent}>
          <Text variant="headline" tone={getPercentTone(hint)} tabular>
            {formatPercent(attendancePercent)}
          </Text>
          {unmarkedText && (
            <Text variant="micro" weight="medium" tone="warning" tabular>
              {unmarkedText}
            </Text>
          )}
        </View>
      </View>
      <ProgressBar
        label={`${subject.name}, goal ${goalPercent}%`}
        percent={attendancePercent ?? 0}
        goalPercent={goalPercent}
        tone={getHintTone(hint)}
      />
      <View style={styles.footer}>
        <Text variant="caption" tone="muted" tabular>
          {countText}
        </Text>
        {showsHint && <HintChip hint={hint} />}
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xxs },
  name: { flex: 1 },
  percent: { alignItems: 'flex-end' },
  footer: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
})

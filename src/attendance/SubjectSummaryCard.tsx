import { StyleSheet, View } from 'react-native'

import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { formatDate } from '../time/format'
import { useNow } from '../time/useClock'
import { Card } from '../ui/Card'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { selectGoalPercent } from './attendanceOverview'
import { describeHint, formatPercent } from './attendanceText'
import { getHintTone, getPercentTone, HintChip } from './HintChip'
import { RecentClassStrip } from './RecentClassStrip'
import { findRecoveryDate } from './recoveryDate'
import type { SubjectAttendance } from './subjectAttendance'
import type { HistoryMonth } from './subjectHistory'

type Props = { attendance: SubjectAttendance; months: HistoryMonth[]; showsHint: boolean }

export function SubjectSummaryCard({ attendance, months, showsHint }: Props) {
  const goalPercent = useStudentData(selectGoalPercent)
  const { attendancePercent, hint, presentCount, heldCount } = attendance

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="display" tone={getPercentTone(hint)} tabular>
          {formatPercent(attendancePercent)}
        </Text>
        {showsHint && <HintChip hint={hint} />}
      </View>
      <ProgressBar
        label={`Attendance, goal ${goalPercent}%`}
        percent={attendancePercent ?? 0}
        goalPercent={goalPercent}
        tone={getHintTone(hint)}
      />
      <Text variant="callout">
        {heldCount > 0 && `${presentCount} of ${heldCount} attended. `}
        {(showsHint || heldCount === 0) && describeHint(hint, goalPercent)}
        {showsHint && hint.kind === 'mustAttend' && <RecoveryClause subjectId={attendance.subject.id} />}
      </Text>
      <RecentClassStrip months={months} />
    </Card>
  )
}

/** Completes the sentence that `describeHint` leaves open. */
function RecoveryClause({ subjectId }: { subjectId: string }) {
  const now = useNow()
  const recoveryDate = useStudentData((data) => findRecoveryDate(data, subjectId, now))
  if (!recoveryDate) return ', but your timetable has too few classes left for that.'

  return (
    <>
      {recoveryDate === now.date ? ' ' : ' on '}
      <Text variant="callout" weight="bold">
        {recoveryDate === now.date ? 'today' : formatDate(recoveryDate)}
      </Text>
      .
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
})

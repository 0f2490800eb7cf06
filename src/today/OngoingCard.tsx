import { toRecordTarget } from '../attendance/attendanceWrites'
import { StatusControl } from '../attendance/StatusControl'
import { formatDuration } from '../time/format'
import { useNow, useTimeFormat } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { ProgressBar } from '../ui/ProgressBar'
import { ClassHero } from './ClassHero'
import { calculateProgress } from './currentClasses'

export function OngoingCard({ occurrence }: { occurrence: Occurrence }) {
  const { formatTime } = useTimeFormat()
  const { minutesLeft, percent } = calculateProgress(occurrence, useNow())

  return (
    <ClassHero
      testID="ongoing"
      occurrence={occurrence}
      label="Ongoing"
      isOngoing
      countdown={`${formatDuration(minutesLeft)} left`}
      countdownDetail={`ends ${formatTime(occurrence.end)}`}
    >
      <ProgressBar thin label="Class progress" percent={percent} />
      <StatusControl target={toRecordTarget(occurrence)} subjectName={occurrence.subject.name} />
    </ClassHero>
  )
}

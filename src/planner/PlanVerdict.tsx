import { selectGoalPercent } from '../attendance/attendanceOverview'
import { formatCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { Banner } from '../ui/Banner'
import type { SubjectForecast } from './forecast'

/** Says whether the subjects in `forecasts`, of which there is at least one, would meet the goal. */
export function PlanVerdict({ forecasts }: { forecasts: SubjectForecast[] }) {
  const goalPercent = useStudentData(selectGoalPercent)
  const belowGoalCount = forecasts.filter(({ result }) => result.hint.kind !== 'canMiss').length
  if (belowGoalCount > 0) {
    const message = `${formatCount(belowGoalCount, 'subject')} would be below your ${goalPercent}% goal`
    return <Banner tone="danger" icon="alert-circle-outline" message={message} />
  }
  const subjects = forecasts.length === 1 ? 'This subject' : 'These subjects'
  const message = `${subjects} would still meet your ${goalPercent}% goal`
  return <Banner tone="accent" icon="checkmark-circle-outline" message={message} />
}

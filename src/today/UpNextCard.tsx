import { joinDetails } from '../common/text'
import { useNow, useTimeFormat } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { ClassHero } from './ClassHero'
import { countMinutesUntilStart } from './currentClasses'
import { NextClassCard } from './NextClassCard'
import { formatCountdown, formatUpcomingDay } from './todayText'

export function UpNextCard({ occurrence, isHero }: { occurrence: Occurrence; isHero: boolean }) {
  const now = useNow()
  const { formatTime } = useTimeFormat()
  const cardProps = {
    testID: 'up-next',
    occurrence,
    label: joinDetails('Up Next', formatUpcomingDay(occurrence.date, now.date)),
    countdown: formatCountdown(countMinutesUntilStart(occurrence, now)),
  }

  return isHero ? (
    <ClassHero {...cardProps} countdownDetail={`starts ${formatTime(occurrence.start)}`} />
  ) : (
    <NextClassCard {...cardProps} />
  )
}

import { StyleSheet } from 'react-native'

import { spacing } from '../theme/tokens'
import { countDaysBetween, type LocalDate } from '../time/calendar'
import { HeroCard } from '../ui/HeroCard'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { getTermWeekNumber } from './occurrences'
import type { TermDates } from './termFormValues'

function describeProgress({ termStart, termEnd }: TermDates, today: LocalDate): string {
  if (termStart && today < termStart) return 'Not started yet'
  if (termEnd && today > termEnd) return 'Term is over'
  if (!termStart) return termEnd ? 'Term is under way' : 'No dates yet'
  const currentWeek = `Week ${getTermWeekNumber(termStart, today)}`
  return termEnd ? `${currentWeek} of ${getTermWeekNumber(termStart, termEnd)}` : currentWeek
}

export function TermProgress({ dates, today }: { dates: TermDates; today: LocalDate }) {
  const { termStart, termEnd } = dates
  const isRunning = termStart && termEnd && termStart <= today && today <= termEnd

  return (
    <HeroCard style={styles.card}>
      <Text variant="title">{describeProgress(dates, today)}</Text>
      {isRunning && (
        <ProgressBar
          thin
          label="Term progress"
          percent={(100 * (countDaysBetween(termStart, today) + 1)) / (countDaysBetween(termStart, termEnd) + 1)}
        />
      )}
      <Text variant="callout" tone="muted">
        {termStart || termEnd
          ? 'No classes or reminders outside these dates.'
          : 'With dates, classes and reminders stop between terms, and a class can run in odd or even weeks.'}
      </Text>
    </HeroCard>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } })

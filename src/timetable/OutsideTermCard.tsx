import type { Timetable } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { describeOutsideTerm } from './termText'

type Props = { timetable: Timetable; date: LocalDate; onSelectDate(date: LocalDate): void }

export function OutsideTermCard({ timetable, date, onSelectDate }: Props) {
  const { termStart, termEnd } = timetable
  const isBeforeTerm = termStart !== null && date < termStart

  return (
    <Card>
      <EmptyState
        icon="school-outline"
        title={isBeforeTerm ? 'Before the term' : 'After the term'}
        message={describeOutsideTerm(timetable, date)}
        secondaryAction={{
          label: isBeforeTerm ? 'See the first week' : 'See the last week',
          onPress: () => onSelectDate(isBeforeTerm ? termStart : (termEnd ?? date)),
        }}
      />
    </Card>
  )
}

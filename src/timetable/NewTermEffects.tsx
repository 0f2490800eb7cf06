import { formatDate } from '../time/format'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import type { NewTermValues } from './termFormValues'

export function NewTermEffects({ termStart, copiesClasses }: NewTermValues) {
  return (
    <RowGroup>
      <ListRow
        icon="calendar-outline"
        title={copiesClasses ? 'The same weekly classes' : 'An empty timetable'}
        subtitle={`This term's classes and reminders stop today. The new term begins on ${formatDate(termStart, 'long')}.`}
      />
      <ListRow
        icon="refresh-outline"
        title="Attendance starts from zero"
        subtitle="Also for a subject with the same name."
      />
      <ListRow
        icon="archive-outline"
        title="Nothing is deleted"
        subtitle="This term stays in Attendance, under earlier terms."
      />
    </RowGroup>
  )
}

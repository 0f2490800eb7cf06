import { useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { describeChange, type TimetableChange } from './timetableChanges'

const CHIP_PROPS = {
  added: { label: 'Added', tone: 'accent' },
  changed: { label: 'Changed', tone: 'warning' },
  removed: { label: 'Removed', tone: 'danger' },
  renamed: { label: 'Renamed', tone: 'neutral' },
} as const

export function TimetableChangeList({ changes }: { changes: readonly TimetableChange[] }) {
  const timeFormat = useTimeFormat()
  if (changes.length === 0) return null

  return (
    <RowGroup>
      {changes.map((change) => {
        const { title, detail } = describeChange(change, timeFormat)
        const key = change.kind === 'renamed' ? change.subjectId : change.slot.id
        return <ListRow key={key} title={title} subtitle={detail} trailing={<Chip {...CHIP_PROPS[change.kind]} />} />
      })}
    </RowGroup>
  )
}

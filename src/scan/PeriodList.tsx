import { useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import type { Period } from './periods'
import { describeRows, formatPeriodNumber } from './reviewText'

export function PeriodList({ periods, onEdit }: { periods: Period[]; onEdit(period: Period): void }) {
  const { formatTimeRange } = useTimeFormat()

  return (
    <>
      <SectionLabel title="Correct a time once, for every day" />
      <RowGroup>
        {periods.map((period) => (
          <ListRow
            key={period.key}
            icon="time-outline"
            iconTone={period.time ? 'accent' : 'warning'}
            title={period.time ? formatTimeRange(period.time) : formatPeriodNumber(period.number)}
            subtitle={describeRows(period.rows)}
            trailing={!period.time && <Chip label="Set time" tone="warning" />}
            onPress={() => onEdit(period)}
          />
        ))}
      </RowGroup>
    </>
  )
}

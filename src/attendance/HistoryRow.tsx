import { joinDetails } from '../common/text'
import { formatDate } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { ListRow } from '../ui/ListRow'
import { STATUS_LABELS } from './attendanceText'
import { describeExclusion } from './exclusionText'
import { STATUS_APPEARANCES } from './statusAppearance'
import type { HistoryEntry } from './subjectHistory'

export function HistoryRow({ entry, onPress }: { entry: HistoryEntry; onPress(): void }) {
  const { formatTimeRange } = useTimeFormat()
  const { date, status, exclusion } = entry
  const rowProps = { title: formatDate(date), chevron: false, onPress }
  if (!exclusion) {
    return (
      <ListRow {...rowProps} subtitle={formatTimeRange(entry)} trailing={<Chip {...STATUS_APPEARANCES[status]} />} />
    )
  }

  const holidayName = exclusion.kind === 'holiday' && exclusion.holiday.name
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(holidayName || formatTimeRange(entry), `${STATUS_LABELS[status]}, not counted`)}
      trailing={<Chip label={describeExclusion(exclusion).label} tone={holidayName ? 'info' : 'neutral'} />}
    />
  )
}

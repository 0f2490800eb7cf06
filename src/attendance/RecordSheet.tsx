import { joinDetails } from '../common/text'
import { formatDate } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { describeExclusion } from './exclusionText'
import { StatusControl } from './StatusControl'
import type { HistoryEntry } from './subjectHistory'
import { useMarkClasses } from './useMarkClasses'

type Props = { entry: HistoryEntry; subjectName: string; onClose(): void }

/** Changes or deletes one record. */
export function RecordSheet({ entry, subjectName, onClose }: Props) {
  const markClasses = useMarkClasses()
  const { formatTimeRange } = useTimeFormat()
  const { date, exclusion } = entry
  const wasClassHeld = exclusion === null || exclusion.kind === 'beforeBaseline'

  function deleteRecord(): void {
    onClose()
    void markClasses([entry], null, `Record for ${formatDate(date)}`)
  }

  return (
    <Sheet
      visible
      title={formatDate(date, 'long')}
      subtitle={joinDetails(subjectName, formatTimeRange(entry))}
      onClose={onClose}
      footer={
        <Button label="Delete record" icon="trash-outline" variant="secondary" tone="danger" onPress={deleteRecord} />
      }
    >
      {exclusion && <Banner title="Not counted" message={describeExclusion(exclusion).explanation} />}
      <StatusControl target={entry} subjectName={subjectName} disabled={!wasClassHeld} onMarked={onClose} />
    </Sheet>
  )
}

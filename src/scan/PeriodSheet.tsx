import { useState } from 'react'

import { FormSheet } from '../ui/FormSheet'
import { timeRangeSchema } from '../timetable/slotFormValues'
import type { TimeRange } from '../timetable/slots'
import { TimeRangeFields } from '../timetable/TimeRangeFields'
import { Button } from '../ui/Button'
import { CellPhoto } from './CellPhoto'
import { listUntimedPeriods, type Period, suggestPeriodTime } from './periods'
import type { ReviewRow } from './reviewDraft'
import { describeRows } from './reviewText'
import type { DraftPhoto } from './useDraftPhoto'

type PeriodSheetProps = {
  period: Period
  rows: ReviewRow[]
  photo: DraftPhoto | null
  onSubmit(time: TimeRange): void
  onClose(): void
}

export function PeriodSheet({ period, rows, photo, onSubmit, onClose }: PeriodSheetProps) {
  const [initialTime] = useState(() => period.time ?? suggestPeriodTime(rows, period.number))
  const [time, setTime] = useState(initialTime)
  const remainingCount = period.time ? 0 : listUntimedPeriods(rows).length - 1
  const footer = (
    <Button
      label={remainingCount > 0 ? `Next · ${remainingCount} more` : 'Done'}
      disabled={!timeRangeSchema.safeParse(time).success}
      onPress={() => onSubmit(time)}
    />
  )

  return (
    <FormSheet
      title={period.time || period.number === null ? 'Change the time' : `When is period ${period.number}?`}
      subtitle={`Applies to ${describeRows(period.rows)}`}
      isDirty={time !== initialTime}
      onClose={onClose}
      footer={footer}
    >
      <CellPhoto photo={photo} row={period.rows[0]} />
      <TimeRangeFields value={time} onChange={setTime} />
    </FormSheet>
  )
}

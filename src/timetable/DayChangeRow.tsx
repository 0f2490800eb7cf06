import { useState } from 'react'

import type { Slot } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import { useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { ErrorMessage } from '../ui/ErrorMessage'
import { IconButton } from '../ui/IconButton'
import { TimeRow } from '../ui/TimeRow'
import { ClassChangeSheet } from './ClassChangeSheet'
import type { Occurrence } from './occurrences'
import { buildExtraClassRemoval } from './oneOffChanges'
import { PublishConfirmSheet } from './PublishConfirmSheet'
import { CHANGE_CHIPS, formatGroup } from './slotText'
import { useSlotOverrideMutation } from './useOverrideMutations'
import { usePublishTimetable } from './usePublishTimetable'

function RemoveExtraClassSheet({ occurrence, onClose }: { occurrence: Occurrence; onClose(): void }) {
  const publisher = usePublishTimetable()

  async function removeClass(): Promise<void> {
    if (await publisher.publishEdit((timetable) => buildExtraClassRemoval(timetable, occurrence.slotId))) onClose()
  }

  return (
    <PublishConfirmSheet
      publisher={publisher}
      title="Remove the extra class?"
      message={`${occurrence.subject.name} and its reminder leave this day. Attendance already marked is kept.`}
      confirmLabel="Remove"
      onConfirm={() => void removeClass()}
      onClose={onClose}
    />
  )
}

/** One class of the day. A tap changes it, and a changed one offers Undo. */
export function DayChangeRow({ slot, occurrence }: { slot: Slot; occurrence: Occurrence }) {
  const { formatTime, formatTimeRange } = useTimeFormat()
  const [openSheet, setOpenSheet] = useState<'change' | 'remove' | null>(null)
  const undoMutation = useSlotOverrideMutation(occurrence)
  const { subject, start, end, room, group, change } = occurrence
  const usualDetails = joinDetails(
    (start !== slot.start || end !== slot.end) && formatTimeRange(slot),
    room !== slot.room && slot.room,
  )
  const closeSheet = (): void => setOpenSheet(null)

  const undoButton = change && (
    <IconButton
      filled
      icon="arrow-undo-outline"
      label={`Undo the change to ${subject.name}`}
      disabled={undoMutation.isPending}
      onPress={() => (change === 'extra' ? setOpenSheet('remove') : undoMutation.mutate(null))}
    />
  )

  return (
    <>
      <TimeRow
        start={formatTime(start)}
        end={formatTime(end)}
        colour={subject.colour}
        title={subject.name}
        subtitle={joinDetails(room, group && formatGroup(group), usualDetails && `usually ${usualDetails}`)}
        trailing={change && <Chip {...CHANGE_CHIPS[change]} />}
        action={undoButton}
        chevron={!change}
        onPress={change === 'cancelled' ? undefined : () => setOpenSheet('change')}
      >
        {undoMutation.errorMessage ? <ErrorMessage message={undoMutation.errorMessage} /> : null}
      </TimeRow>
      {openSheet === 'change' && <ClassChangeSheet slot={slot} occurrence={occurrence} onClose={closeSheet} />}
      {openSheet === 'remove' && <RemoveExtraClassSheet occurrence={occurrence} onClose={closeSheet} />}
    </>
  )
}

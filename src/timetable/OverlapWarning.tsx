import { useTimeFormat } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { listOverlappingSlots } from './overlaps'
import { type SlotFormValues, toSlotFields } from './slotFormValues'
import { formatSlotTime } from './slotText'
import type { TimetableDraft } from './timetableDraft'

type Props = { draft: TimetableDraft; values: SlotFormValues; slotId?: string }

export function OverlapWarning({ draft, values, slotId = '' }: Props) {
  const timeFormat = useTimeFormat()
  const descriptions = toSlotFields(values)
    .flatMap((fields) => listOverlappingSlots({ ...fields, id: slotId }, draft.slots))
    .map(
      (slot) => `${draft.subjects.find(({ id }) => id === slot.subjectId)?.name}, ${formatSlotTime(slot, timeFormat)}`,
    )
  if (descriptions.length === 0) return null

  return <Banner tone="warning" icon="layers-outline" title="Overlaps with" message={descriptions.join('\n')} />
}

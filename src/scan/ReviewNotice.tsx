import { formatClassCount, formatCount } from '../common/text'
import { Banner } from '../ui/Banner'
import { listUntimedPeriods } from './periods'
import { type ReviewRow, sortRows } from './reviewDraft'
import { countDoubtfulRows } from './reviewText'
import type { DraftEditorState } from './useDraftEditor'

type ReviewNoticeProps = { rows: ReviewRow[]; overlappingIds: ReadonlySet<string>; editor: DraftEditorState }

/** Shows the one thing to do next: times first, since rows without a time cannot be saved. */
export function ReviewNotice({ rows, overlappingIds, editor }: ReviewNoticeProps) {
  const untimedCount = listUntimedPeriods(rows).length
  if (untimedCount > 0) {
    const message = `${formatCount(untimedCount, 'period needs', 'periods need')} a time`
    const action = { label: 'Set times', onPress: editor.setPeriodTimes }
    return <Banner tone="warning" icon="time-outline" message={message} action={action} />
  }

  const doubtfulCount = countDoubtfulRows(rows)
  if (doubtfulCount > 0) {
    const message = `${formatCount(doubtfulCount, 'class was', 'classes were')} hard to read`
    const action = { label: 'Check now', onPress: editor.checkDoubtfulRows }
    return <Banner tone="warning" icon="eye-outline" message={message} action={action} />
  }

  const overlappingRow = sortRows(rows).find(({ id }) => overlappingIds.has(id))
  if (!overlappingRow) return null
  const message = `${formatClassCount(overlappingIds.size)} overlap`
  const action = { label: 'Show', onPress: () => editor.editRow(overlappingRow) }
  return <Banner tone="warning" icon="layers-outline" message={message} action={action} />
}

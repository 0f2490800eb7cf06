import { formatCount } from '../common/text'
import { getWeekday, toLocalDateTime } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { ListRow } from '../ui/ListRow'
import { TimeRow } from '../ui/TimeRow'
import type { AgendaItem } from './reminderAgenda'

export function AgendaRow({ item }: { item: AgendaItem }) {
  const { formatTime } = useTimeFormat()

  if (item.kind === 'holiday') {
    const { holiday, silencedCount } = item
    const subtitle = silencedCount > 0 ? `Holiday · ${formatCount(silencedCount, 'reminder')} silenced` : 'Holiday'
    return <ListRow icon="notifications-off-outline" iconTone="info" title={holiday.name} subtitle={subtitle} />
  }

  const { fireAt, title, body, occurrence } = item
  const { date, time } = toLocalDateTime(new Date(fireAt))
  // A reminder that rings before midnight is listed under its class's date, so it names its own day.
  const fireDay = date === occurrence.date ? undefined : formatWeekday(getWeekday(date), 'short')
  return (
    <TimeRow start={formatTime(time)} end={fireDay} colour={occurrence.subject.colour} title={title} subtitle={body} />
  )
}

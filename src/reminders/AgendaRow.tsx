import { StyleSheet, View } from 'react-native'

import { formatCount } from '../common/text'
import { sizes } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { getWeekday, toLocalDateTime } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { ListRow } from '../ui/ListRow'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'
import type { AgendaItem } from './reminderAgenda'

export function AgendaRow({ item }: { item: AgendaItem }) {
  const { formatTime } = useTimeFormat()

  if (item.kind === 'holiday') {
    const { holiday, silencedCount } = item
    const subtitle = silencedCount > 0 ? `Holiday · ${formatCount(silencedCount, 'reminder')} silenced` : 'Holiday'
    return <ListRow icon="notifications-off-outline" iconTone="info" title={holiday.name} subtitle={subtitle} />
  }

  const { date, time } = toLocalDateTime(new Date(item.fireAt))
  const leading = (
    <>
      <View style={styles.time}>
        <Text variant="label" tabular maxFontSizeMultiplier={maxFontScales.constrained}>
          {formatTime(time)}
        </Text>
        {date !== item.occurrence.date && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScales.constrained}>
            {formatWeekday(getWeekday(date), 'short')}
          </Text>
        )}
      </View>
      <SubjectStripe colour={item.occurrence.subject.colour} />
    </>
  )
  return <ListRow leading={leading} title={item.title} subtitle={item.body} />
}

const styles = StyleSheet.create({ time: { minWidth: sizes.timeColumn } })

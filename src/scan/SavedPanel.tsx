import { StyleSheet, View } from 'react-native'

import { formatClassCount, formatCount } from '../common/text'
import { useTheme } from '../theme/ThemeProvider'
import { radii, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { WEEKDAYS } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { compareByTime } from '../timetable/slots'
import type { TimetableDraft } from '../timetable/timetableDraft'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'

const TITLE = 'Timetable saved'

/** One column for each day with classes, and one block in its subject's colour for each class. */
function WeekThumbnail({ subjects, slots }: TimetableDraft) {
  const { subjectColours } = useTheme()
  const colourById = new Map(subjects.map(({ id, colour }) => [id, subjectColours[colour].stripe]))
  const sortedSlots = [...slots].sort(compareByTime)

  return (
    <View aria-hidden>
      <Card style={styles.week}>
        {WEEKDAYS.filter((weekday) => slots.some((slot) => slot.weekday === weekday)).map((weekday) => (
          <View key={weekday} style={styles.day}>
            <Text
              variant="caption"
              weight="medium"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={maxFontScales.constrained}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
            {sortedSlots
              .filter((slot) => slot.weekday === weekday)
              .map(({ id, subjectId }) => (
                <View key={id} style={[styles.block, { backgroundColor: colourById.get(subjectId) }]} />
              ))}
          </View>
        ))}
      </Card>
    </View>
  )
}

export function SavedPanel({ savedDraft, isShared }: { savedDraft: TimetableDraft; isShared: boolean }) {
  const { slots } = savedDraft
  const subjectCount = new Set(slots.map(({ subjectId }) => subjectId)).size
  const summary = `${formatClassCount(slots.length)} a week in ${formatCount(subjectCount, 'subject')}.`
  useAnnouncement(TITLE)

  return (
    <View style={styles.panel}>
      <EmptyState
        icon="checkmark-circle"
        title={TITLE}
        message={isShared ? `${summary}\nYour section has it too.` : summary}
      />
      {slots.length > 0 && <WeekThumbnail {...savedDraft} />}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
  week: { flexDirection: 'row', gap: spacing.control },
  day: { flex: 1, gap: spacing.xs },
  block: { height: spacing.lg, borderRadius: radii.sm },
})

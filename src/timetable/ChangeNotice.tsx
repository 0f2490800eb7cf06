import { useEffect, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Pressable } from '../ui/Pressable'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { selectSchedule } from './schedule'
import { TimetableChangeList } from './TimetableChangeList'
import { getTimetableNotice, selectIsSoleEditor } from './timetableNotice'
import { useAcknowledgedTimetable, useAcknowledgeTimetable } from './useAcknowledgedTimetable'

/** Tells a member what someone else changed in the timetable, until they dismiss it. */
export function ChangeNotice() {
  const schedule = useStudentData(selectSchedule)
  const isSoleEditor = useStudentData(selectIsSoleEditor)
  const acknowledged = useAcknowledgedTimetable()
  const acknowledgeTimetable = useAcknowledgeTimetable()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { timetable } = schedule
  const notice = useMemo(
    () => (acknowledged && !isSoleEditor ? getTimetableNotice(acknowledged, schedule) : null),
    [acknowledged, isSoleEditor, schedule],
  )

  // A version with nothing to announce, such as the one found on joining, becomes the base of the next comparison.
  const isNewer = acknowledged?.ownerId !== timetable.ownerId || acknowledged.version < timetable.version
  const needsSilentAcknowledgement = acknowledged !== undefined && isNewer && notice === null
  useEffect(() => {
    if (needsSilentAcknowledgement) acknowledgeTimetable(timetable)
  }, [acknowledgeTimetable, needsSilentAcknowledgement, timetable])

  if (!notice) return null

  function dismissNotice(): void {
    setIsSheetOpen(false)
    acknowledgeTimetable(timetable)
  }

  const hasDetails = notice.changes.length > 0
  const text = (
    <>
      <Text variant="label" weight="bold" tone="info">
        {notice.title}
      </Text>
      <Text variant="callout" tone="info">
        {notice.summary}
      </Text>
      {hasDetails && (
        <Text variant="label" weight="bold" tone="info" style={styles.link}>
          See what changed
        </Text>
      )}
    </>
  )

  return (
    <Card tone="info" testID="change-notice" style={styles.card}>
      <Icon name="calendar-outline" tone="info" />
      {hasDetails ? (
        <Pressable onPress={() => setIsSheetOpen(true)} style={styles.text}>
          {text}
        </Pressable>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
      <IconButton icon="close" label="Dismiss timetable update" tone="info" onPress={dismissNotice} />
      <Sheet
        visible={isSheetOpen}
        title="What changed"
        subtitle="The classes you have already marked stay as they are."
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label="Got it" onPress={dismissNotice} />}
      >
        <TimetableChangeList changes={notice.changes} />
      </Sheet>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: spacing.xs },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md, paddingLeft: spacing.md },
  link: { textDecorationLine: 'underline' },
})

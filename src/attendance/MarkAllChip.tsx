import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes } from '../theme/tokens'
import type { Occurrence } from '../timetable/occurrences'
import { Chip } from '../ui/Chip'
import { MarkAllSheet } from './MarkAllSheet'

type Props = { unmarkedOccurrences: readonly Occurrence[]; 'aria-label'?: string }

/** Keeps its height once every class is marked, so that the rows below do not move during a tap. */
export function MarkAllChip({ unmarkedOccurrences, ...labelProps }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // Another device can mark the last class, and the sheet must not reopen when the next one starts.
  if (isSheetOpen && unmarkedOccurrences.length === 0) setIsSheetOpen(false)

  return (
    <View style={styles.container}>
      {unmarkedOccurrences.length > 0 ? (
        <Chip {...labelProps} label="Mark all" icon="checkmark-done" onPress={() => setIsSheetOpen(true)} />
      ) : (
        <Chip label="All marked" icon="checkmark-done" tone="neutral" />
      )}
      {isSheetOpen && <MarkAllSheet occurrences={unmarkedOccurrences} onClose={() => setIsSheetOpen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget, justifyContent: 'center' },
})

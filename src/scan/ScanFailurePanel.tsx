import { StyleSheet, View } from 'react-native'

import type { PickedImage } from '../services/imageSource'
import { EmptyState } from '../ui/EmptyState'
import { useAnnouncement } from '../ui/useAnnouncement'
import type { ScanFailure } from './scanFailure'
import { ScanningPhoto } from './ScanningPhoto'

const APPEARANCE_BY_KIND = {
  offline: { icon: 'cloud-offline-outline', tone: 'info' },
  limitReached: { icon: 'hourglass-outline', tone: 'warning' },
  unreadable: { icon: 'eye-off-outline', tone: 'danger' },
  interrupted: { icon: 'alert-circle-outline', tone: 'danger' },
} as const

export function ScanFailurePanel({ failure, image }: { failure: ScanFailure; image: PickedImage | null }) {
  const { kind, title, message } = failure
  useAnnouncement(title)

  return (
    <View style={styles.panel}>
      <EmptyState {...APPEARANCE_BY_KIND[kind]} title={title} message={message} />
      {image && kind !== 'limitReached' && <ScanningPhoto image={image} isAnalysing={false} />}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
})

import { StyleSheet, useWindowDimensions } from 'react-native'

import type { ImageOrigin } from '../services/imageSource'
import { useServices } from '../services/ServicesContext'
import { spacing } from '../theme/tokens'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { HeroCard } from '../ui/HeroCard'
import type { IconName } from '../ui/Icon'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Text } from '../ui/Text'
import { FramingIllustration } from './FramingIllustration'

const ILLUSTRATION_WINDOW_FRACTION = 0.19

const FRAMING_TIPS: { icon: IconName; title: string; subtitle: string }[] = [
  { icon: 'scan-outline', title: 'Fit it all in', subtitle: 'Days, times and any list of subjects' },
  { icon: 'sunny-outline', title: 'Flat and well lit', subtitle: 'Hold the phone straight, out of glare' },
  { icon: 'phone-portrait-outline', title: 'Screenshots work too', subtitle: 'From a PDF, a portal or a class chat' },
]

const DENIAL_TEXT: Record<ImageOrigin, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      'Rollbell needs it only to photograph your timetable. Choose a photo from your gallery, or allow it in settings.',
  },
  gallery: {
    title: 'Photo access is off',
    message: 'Rollbell needs it only to read the picture you choose. Take a photo instead, or allow it in settings.',
  },
}

export function PermissionNotice({ deniedOrigin }: { deniedOrigin: ImageOrigin }) {
  const { device, reportError } = useServices()
  const openSettings = (): void => void device.openSystemSettings().catch(reportError)
  return (
    <>
      <Banner tone="warning" icon="lock-closed-outline" {...DENIAL_TEXT[deniedOrigin]} />
      <Button variant="secondary" tone="warning" icon="settings-outline" label="Open settings" onPress={openSettings} />
    </>
  )
}

export function CaptureGuide() {
  const { height } = useWindowDimensions()
  return (
    <>
      <HeroCard style={styles.hero}>
        <FramingIllustration height={height * ILLUSTRATION_WINDOW_FRACTION} />
        <Text variant="headline" align="center">
          One photo, your whole week
        </Text>
      </HeroCard>
      <RowGroup>
        {FRAMING_TIPS.map((tip) => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </RowGroup>
    </>
  )
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingVertical: spacing.lg },
})

import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { PickedImage } from '../services/imageSource'
import { useTheme } from '../theme/ThemeProvider'
import { iconSizes, spacing } from '../theme/tokens'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { useAnnouncement } from '../ui/useAnnouncement'
import type { ScanProgress } from './scanRequests'
import { ScanningPhoto } from './ScanningPhoto'

type StepProps = { title: string; status: 'waiting' | 'running' | 'done'; detail?: string; children?: ReactNode }

function ScanStep({ title, status, detail, children }: StepProps) {
  const { colors } = useTheme()
  return (
    <View style={styles.step}>
      <View style={styles.indicator}>
        {status === 'running' && <ActivityIndicator aria-hidden color={colors.tones.accent.graphic} />}
        {status === 'done' && <Icon name="checkmark-circle" size="lg" tone="accent" />}
        {status === 'waiting' && <Icon name="ellipse-outline" size="lg" tone="muted" />}
      </View>
      <View style={styles.stepBody}>
        <Text variant="rowTitle" tone={status === 'waiting' ? 'muted' : 'default'}>
          {title}
        </Text>
        {children}
        {detail ? (
          <Text variant="caption" tone="muted" tabular>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

export function ScanProgressPanel({ progress, image }: { progress: ScanProgress; image: PickedImage }) {
  const isUploading = progress.phase === 'uploading'
  const percent = isUploading ? Math.round(progress.sentFraction * 100) : 100
  useAnnouncement(isUploading ? 'Uploading your photo' : 'Reading your timetable')

  return (
    <>
      <ScanningPhoto image={image} isAnalysing={!isUploading} />
      <Card style={styles.steps}>
        {isUploading ? (
          <>
            <ScanStep title="Uploading your photo" status="running" detail={`${percent}%`}>
              <ProgressBar label="Upload" percent={percent} thin />
            </ScanStep>
            <ScanStep title="Read the timetable" status="waiting" />
          </>
        ) : (
          <>
            <ScanStep title="Photo uploaded" status="done" />
            <ScanStep
              title="Reading your timetable"
              status="running"
              detail="Finding days, times, subjects and rooms"
            />
          </>
        )}
        <ScanStep title="Check and save" status="waiting" />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  indicator: { width: iconSizes.lg, height: iconSizes.lg, alignItems: 'center', justifyContent: 'center' },
  stepBody: { flex: 1, gap: spacing.xs },
})

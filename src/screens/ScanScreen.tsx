import { useEffect, useEffectEvent } from 'react'

import type { StackScreenProps } from '../navigation/routeParams'
import { CaptureButtons } from '../scan/CaptureButtons'
import { CaptureGuide, PermissionNotice } from '../scan/CaptureGuide'
import { createScanDraft } from '../scan/createScanDraft'
import { MaintainersOnlyPanel } from '../scan/MaintainersOnlyPanel'
import { DraftBanner } from '../scan/ScanDraftBanner'
import { OFFLINE_FAILURE } from '../scan/scanFailure'
import { ScanFailurePanel } from '../scan/ScanFailurePanel'
import { ScanProgressPanel } from '../scan/ScanProgressPanel'
import { type RecognizedScan, useScanFlow } from '../scan/useScanFlow'
import { useStoredDraft } from '../scan/useStoredDraft'
import { useServices } from '../services/ServicesContext'
import { useIsOnline } from '../sync/useIsOnline'
import { useStudentData } from '../sync/UserSessionContext'
import { selectCanEditTimetable, selectTimetable } from '../timetable/schedule'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'

export function ScanScreen({ navigation, route }: StackScreenProps<'Scan'>) {
  const { device } = useServices()
  const timetable = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)
  const isOnline = useIsOnline()
  const { replaceDraft } = useStoredDraft('scan')
  const { state, pickAndScanImage, scanImage, resetScan } = useScanFlow(timetable.ownerType, openReview)

  const interruptedScan = route.params
  const resumeScan = useEffectEvent(scanImage)
  useEffect(() => {
    if (interruptedScan) void resumeScan(interruptedScan.image, interruptedScan.scanId)
  }, [interruptedScan])

  function openReview({ scanId, slots, image }: RecognizedScan): void {
    const scan = { id: scanId, photoWidth: image.width, photoHeight: image.height }
    replaceDraft(createScanDraft(timetable, scan, slots, device.createUuid))
    device.playTapHaptic()
    navigation.replace('ScanReview')
  }

  const frameProps = { title: 'Scan your timetable', onBack: navigation.goBack }
  const renderManualButton = (variant: 'primary' | 'secondary' | 'text') => (
    <Button variant={variant} label="Enter manually" onPress={() => navigation.replace('ManualEntry')} />
  )

  if (!canEdit) {
    return (
      <Screen {...frameProps}>
        <MaintainersOnlyPanel />
      </Screen>
    )
  }

  if (state.phase === 'failed') {
    const { failure, image } = state
    // Recognition is deterministic, so an unreadable photo is retried with a new one.
    const retryScan = image && failure.kind !== 'unreadable' ? () => void scanImage(image) : resetScan
    const canRetry = failure.kind !== 'limitReached'
    const footer = (
      <>
        {canRetry && <Button label="Retry" icon="refresh" onPress={retryScan} />}
        {renderManualButton(canRetry ? 'secondary' : 'primary')}
      </>
    )
    return (
      <Screen {...frameProps} footer={footer}>
        <ScanFailurePanel failure={failure} image={image} />
      </Screen>
    )
  }

  if (state.phase !== 'capturing') {
    return (
      <Screen {...frameProps} footer={<Button variant="secondary" tone="neutral" label="Cancel" onPress={resetScan} />}>
        <ScanProgressPanel progress={state} image={state.image} />
      </Screen>
    )
  }

  const footer = isOnline ? (
    <CaptureButtons {...state} onPick={(origin) => void pickAndScanImage(origin)} />
  ) : (
    renderManualButton('primary')
  )
  return (
    <Screen {...frameProps} footer={footer}>
      {state.deniedOrigin && <PermissionNotice deniedOrigin={state.deniedOrigin} />}
      <DraftBanner kind="scan" note="A new scan replaces it" onResume={() => navigation.replace('ScanReview')} />
      {isOnline ? <CaptureGuide /> : <ScanFailurePanel failure={OFFLINE_FAILURE} image={null} />}
      {isOnline && renderManualButton('text')}
    </Screen>
  )
}

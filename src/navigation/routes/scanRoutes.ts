import { DraftEditorScreen } from '../../screens/DraftEditorScreen'
import { ScanScreen } from '../../screens/ScanScreen'
import type { PickedImage } from '../../services/imageSource'

export type ScanParams = {
  ManualEntry: undefined
  /** With `image`, the upload starts at once. With `scanId` too, that job's analysis is resumed. */
  Scan: { image: PickedImage; scanId?: string } | undefined
  ScanReview: undefined
}

export const scanScreens = {
  ManualEntry: DraftEditorScreen,
  Scan: ScanScreen,
  ScanReview: DraftEditorScreen,
}

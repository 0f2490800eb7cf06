import { ManualEntryScreen } from '../../screens/ManualEntryScreen'
import { ScanScreen } from '../../screens/ScanScreen'

export type ScanParams = {
  ManualEntry: undefined
  Scan: undefined
}

export const scanScreens = {
  ManualEntry: ManualEntryScreen,
  Scan: ScanScreen,
}

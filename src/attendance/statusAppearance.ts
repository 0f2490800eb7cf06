import type { AttendanceStatus } from '../api/generated/types.gen'
import type { Tone } from '../theme/colors'
import type { IconName } from '../ui/Icon'
import { STATUS_LABELS } from './attendanceText'

type StatusAppearance = { label: string; icon: IconName; tone: Tone }

export const STATUS_APPEARANCES: Record<AttendanceStatus, StatusAppearance> = {
  present: { label: STATUS_LABELS.present, icon: 'checkmark', tone: 'accent' },
  absent: { label: STATUS_LABELS.absent, icon: 'close', tone: 'danger' },
  cancelled: { label: STATUS_LABELS.cancelled, icon: 'remove', tone: 'neutral' },
}

import type { AttendanceStatus } from '../api/generated/types.gen'
import { useServices } from '../services/ServicesContext'
import { useEnqueueWrites } from '../sync/useEnqueueWrites'
import { useUserSession } from '../sync/UserSessionContext'
import { useToast } from '../ui/ToastProvider'
import { STATUS_LABELS } from './attendanceText'
import { createRecordWrite, type RecordTarget } from './attendanceWrites'
import { findClassRecord, getClassKey } from './classRecord'

/** A null `status` deletes the records. `description` names `targets` in the toast: "Physics", "3 classes". */
type MarkClasses = (
  targets: readonly RecordTarget[],
  status: AttendanceStatus | null,
  description: string,
) => Promise<void>

/** Returns a function that marks classes with a haptic, and offers Undo once the writes are stored. */
export function useMarkClasses(): MarkClasses {
  const { device } = useServices()
  const { sync } = useUserSession()
  const enqueueWrites = useEnqueueWrites()
  const { showToast } = useToast()

  function writeRecords(changes: (RecordTarget & { status: AttendanceStatus | null })[]): Promise<boolean> {
    return enqueueWrites(({ records }, nowMs) =>
      changes.map((change) => createRecordWrite(records, change, change.status, nowMs)),
    )
  }

  return async (targets, status, description) => {
    const data = sync.requireData()
    const distinctTargets = [...new Map(targets.map((target) => [getClassKey(target), target])).values()]
    const previousRecords = distinctTargets.map(
      (target) => findClassRecord(data, target) ?? { ...target, status: null },
    )
    device.playTapHaptic()
    const isStored = await writeRecords(previousRecords.map((record) => ({ ...record, status })))
    if (!isStored) return
    showToast({
      message: status ? `${description} marked ${STATUS_LABELS[status].toLowerCase()}` : `${description} deleted`,
      action: { label: 'Undo', onPress: () => void writeRecords(previousRecords) },
    })
  }
}

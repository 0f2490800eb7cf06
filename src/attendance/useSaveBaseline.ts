import type { AttendanceBaseline } from '../api/generated/types.gen'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { createSubjectPreferenceWrite } from '../sync/preferenceWrites'
import { useEnqueueWrites } from '../sync/useEnqueueWrites'
import { useUserSession } from '../sync/UserSessionContext'
import { useToast } from '../ui/ToastProvider'
import { createBaselineWrites } from './attendanceWrites'
import { selectSubjectIndex } from './subjectAttendance'

/** Returns a function that sets or clears the baseline, offers Undo, and resolves to whether the change was stored. */
export function useSaveBaseline(subjectId: string): (baseline: AttendanceBaseline | null) => Promise<boolean> {
  const { sync } = useUserSession()
  const enqueueWrites = useEnqueueWrites()
  const { showToast } = useToast()

  return async (baseline) => {
    const previousData = sync.requireData()
    // The writes also replace the baselines of merged subjects.
    const previousPreferences = [...selectSubjectIndex(previousData)]
      .filter(([, subject]) => subject.id === subjectId)
      .map(([id]) => getSubjectPreference(previousData.account, id))

    function restoreBaselines(): void {
      void enqueueWrites(({ account }, nowMs) =>
        previousPreferences.map((previous) =>
          createSubjectPreferenceWrite(account, previous.subjectId, { baseline: previous.baseline }, nowMs),
        ),
      )
    }

    const isStored = await enqueueWrites((data, nowMs) => createBaselineWrites(data, subjectId, baseline, nowMs))
    if (isStored) {
      const message = baseline ? 'College record saved' : 'College record removed'
      showToast({ message, action: { label: 'Undo', onPress: restoreBaselines } })
    }
    return isStored
  }
}

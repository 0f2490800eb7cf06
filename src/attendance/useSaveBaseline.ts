import type { AttendanceBaseline } from '../api/generated/types.gen'
import { createSubjectPreferenceWrite } from '../sync/preferenceWrites'
import { useEnqueueWrites } from '../sync/useEnqueueWrites'
import { useUserSession } from '../sync/UserSessionContext'
import { useToast } from '../ui/ToastProvider'
import { createBaselineWrites } from './attendanceWrites'
import { selectMergedPreferences } from './subjectBaseline'

/** Returns a function that sets or clears the baseline, offers Undo, and resolves to whether the change was stored. */
export function useSaveBaseline(subjectId: string): (baseline: AttendanceBaseline | null) => Promise<boolean> {
  const { sync } = useUserSession()
  const enqueueWrites = useEnqueueWrites()
  const { showToast } = useToast()

  return async (baseline) => {
    // The writes also replace the baselines of merged subjects.
    const previousPreferences = selectMergedPreferences(sync.requireData(), subjectId)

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

import type { Account, SubjectPreference, Timetable, TimetableEditRequest } from '../api/generated/types.gen'
import { isLoggedAfter, type PendingWrite } from './pendingWrite'
import { findRecord, putRecords } from './recordIndex'
import type { StudentData } from './snapshot'

export function getSubjectPreference(account: Account, subjectId: string): SubjectPreference {
  const stored = account.subjectPreferences.find((preference) => preference.subjectId === subjectId)
  return stored ?? { subjectId, leadMin: null, isMuted: false, isHidden: false, baseline: null, loggedAt: null }
}

function upsertById<Item extends { id: string }>(items: Item[], changedItems: Item[]): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [item.id, item])).values()]
}

/** Returns the timetable that the server stores for `edit`, apart from its version. */
export function applyTimetableEdit(timetable: Timetable, edit: TimetableEditRequest): Timetable {
  const { termStart = timetable.termStart, termEnd = timetable.termEnd } = edit
  const subjects = upsertById(timetable.subjects, edit.subjects)
  return { ...timetable, termStart, termEnd, subjects, slots: upsertById(timetable.slots, edit.slots) }
}

function applyUpdate<Value extends { loggedAt: string | null }>(
  value: Value,
  update: Partial<Value> & { loggedAt: string },
): Value {
  const loggedAt = isLoggedAfter(update.loggedAt, value.loggedAt) ? update.loggedAt : value.loggedAt
  return { ...value, ...update, loggedAt }
}

function applyToAccount(account: Account, write: PendingWrite): Account {
  switch (write.kind) {
    case 'settings':
      return { ...account, settings: applyUpdate(account.settings, write.update) }
    case 'subjectPreference': {
      const updated = applyUpdate(getSubjectPreference(account, write.subjectId), write.update)
      const others = account.subjectPreferences.filter(({ subjectId }) => subjectId !== write.subjectId)
      return { ...account, subjectPreferences: [...others, updated] }
    }
    case 'enrollment': {
      const enrollments = account.enrollments.map((enrollment) =>
        enrollment.timetableId === write.timetableId ? applyUpdate(enrollment, write.update) : enrollment,
      )
      return { ...account, enrollments }
    }
    default:
      return account
  }
}

function applyToTimetables(timetables: Timetable[], write: PendingWrite): Timetable[] {
  if (write.kind !== 'personalTimetable') return timetables
  return timetables.map((timetable) =>
    timetable.id === write.timetableId ? applyTimetableEdit(timetable, write.edit) : timetable,
  )
}

/** Returns what the student sees: the server's data with `writes` on top, in order. */
export function applyPendingWrites(data: StudentData, writes: readonly PendingWrite[]): StudentData {
  const winningRecords = writes
    .flatMap((write) => (write.kind === 'record' ? [write.record] : []))
    .filter((record) => isLoggedAfter(record.loggedAt, findRecord(data.records, record)?.loggedAt))
  return {
    account: writes.reduce(applyToAccount, data.account),
    timetables: writes.reduce(applyToTimetables, data.timetables),
    records: putRecords(data.records, winningRecords),
  }
}

import type { Account, SettingsUpdateRequest, SubjectPreferenceUpdateRequest } from '../api/generated/types.gen'
import { getSubjectPreference } from './applyPendingWrites'
import { createLoggedAt, type PendingWrite } from './pendingWrite'

export type SettingsChanges = Omit<SettingsUpdateRequest, 'loggedAt'>
export type SubjectPreferenceChanges = Omit<SubjectPreferenceUpdateRequest, 'loggedAt'>

export function createSettingsWrite(account: Account, changes: SettingsChanges, nowMs: number): PendingWrite {
  return { kind: 'settings', update: { ...changes, loggedAt: createLoggedAt(nowMs, account.settings.loggedAt) } }
}

export function createSubjectPreferenceWrite(
  account: Account,
  subjectId: string,
  changes: SubjectPreferenceChanges,
  nowMs: number,
): PendingWrite {
  const loggedAt = createLoggedAt(nowMs, getSubjectPreference(account, subjectId).loggedAt)
  return { kind: 'subjectPreference', subjectId, update: { ...changes, loggedAt } }
}

export function createGroupsWrite(
  account: Account,
  timetableId: string,
  groups: string[],
  nowMs: number,
): PendingWrite {
  const enrollment = account.enrollments.find((candidate) => candidate.timetableId === timetableId)
  return { kind: 'enrollment', timetableId, update: { groups, loggedAt: createLoggedAt(nowMs, enrollment?.loggedAt) } }
}

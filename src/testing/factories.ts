import { randomUUID } from 'node:crypto'

import type {
  Account,
  AttendanceRecord,
  AttendanceStatus,
  Holiday,
  Settings,
  Slot,
  Subject,
  SubjectPreference,
  Timetable,
} from '../api/generated/types.gen'
import { EMPTY_RECORD_INDEX, putRecords } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { addDays } from '../time/calendar'

export const MONDAY = '2027-01-11'
export const USER_ID = '00000000-0000-4000-8000-000000000001'
export const SECTION_ID = '00000000-0000-4000-8000-000000000002'
export const DEFAULT_SUBJECT = buildSubject()

export function buildSubject(fields: Partial<Subject> = {}): Subject {
  return { id: randomUUID(), name: 'Operating Systems', code: null, colour: 'blue', mergedIntoId: null, ...fields }
}

/** Monday 10:00–11:00, of `DEFAULT_SUBJECT`. */
export function buildSlot(fields: Partial<Slot> = {}): Slot {
  return {
    id: randomUUID(),
    subjectId: DEFAULT_SUBJECT.id,
    weekday: 1,
    start: '10:00',
    end: '11:00',
    room: null,
    teacher: null,
    group: null,
    validFrom: null,
    validUntil: null,
    weekParity: 'every',
    isExtra: false,
    ...fields,
  }
}

export function buildHoliday(fields: Partial<Holiday> = {}): Holiday {
  return {
    id: randomUUID(),
    scope: 'section',
    startDate: MONDAY,
    endDate: fields.startDate ?? MONDAY,
    name: 'Founders Day',
    announcedByName: 'Class Representative',
    announcingSectionId: SECTION_ID,
    announcingSectionName: 'A',
    isExempt: false,
    ...fields,
  }
}

export function buildTimetable(fields: Partial<Timetable> = {}): Timetable {
  return {
    id: randomUUID(),
    ownerType: 'section',
    ownerId: SECTION_ID,
    version: 1,
    updatedAt: '2027-01-01T00:00:00.000Z',
    termStart: null,
    termEnd: null,
    archivedOn: null,
    subjects: [DEFAULT_SUBJECT],
    slots: [],
    slotOverrides: [],
    dayOverrides: [],
    holidays: [],
    ...fields,
  }
}

export function buildRecord(slot: Slot, fields: Partial<AttendanceRecord> = {}): AttendanceRecord {
  const { id: slotId, subjectId, start, end } = slot
  return {
    slotId,
    subjectId,
    start,
    end,
    date: MONDAY,
    status: 'present',
    loggedAt: '2027-01-01T00:00:00.000Z',
    ...fields,
  }
}

/** One record a week for `slot`, the last of them a week before `MONDAY`. */
export function buildWeeklyRecords(slot: Slot, statuses: AttendanceStatus[]): AttendanceRecord[] {
  return statuses.map((status, index) =>
    buildRecord(slot, { status, date: addDays(MONDAY, slot.weekday - 1 - 7 * (statuses.length - index)) }),
  )
}

export function buildSubjectPreference(fields: Partial<SubjectPreference> = {}): SubjectPreference {
  const subjectId = DEFAULT_SUBJECT.id
  return { subjectId, leadMin: null, isMuted: false, isHidden: false, baseline: null, loggedAt: null, ...fields }
}

export type StudentDataOptions = {
  timetable?: Timetable
  earlierTimetables?: Timetable[]
  records?: AttendanceRecord[]
  settings?: Partial<Settings>
  subjectPreferences?: SubjectPreference[]
  groups?: string[] | null
  followedFrom?: string
  account?: Partial<Account>
}

/** A student who follows `timetable` since `MONDAY`. */
export function buildStudentData(options: StudentDataOptions = {}): StudentData {
  const { timetable = buildTimetable(), groups = null, followedFrom = MONDAY } = options
  const timetables = [...(options.earlierTimetables ?? []), timetable]
  const section = {
    id: SECTION_ID,
    name: 'A',
    batchId: randomUUID(),
    batchName: '2025 CSE',
    collegeId: randomUUID(),
    collegeName: 'Example Institute of Technology',
    maintainerCount: 1,
  }
  const account: Account = {
    id: USER_ID,
    email: 'student@example.com',
    displayName: 'Test Student',
    hasPassword: false,
    role: 'student',
    createdAt: '2027-01-01T00:00:00.000Z',
    section: timetable.ownerType === 'section' ? section : null,
    timetableId: timetable.id,
    settings: {
      goalPercent: 75,
      theme: 'system',
      remindersOn: true,
      defaultLeadMin: 10,
      classEndPromptOn: false,
      loggedAt: null,
      ...options.settings,
    },
    enrollments: timetables.map(({ id, ownerType }) => ({
      timetableId: id,
      label: ownerType === 'section' ? '2025 CSE, A' : null,
      followedFrom,
      groups,
      loggedAt: null,
    })),
    subjectPreferences: options.subjectPreferences ?? [],
    ...options.account,
  }
  return { account, timetables, records: putRecords(EMPTY_RECORD_INDEX, options.records ?? []) }
}

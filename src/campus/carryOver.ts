import { createSelector } from 'reselect'

import type { AttendanceBaseline, AttendanceRecord, Subject, Timetable } from '../api/generated/types.gen'
import { createBaselineWrites, createRecordWrite, toRecordTarget } from '../attendance/attendanceWrites'
import { isOccurrenceMarked } from '../attendance/classRecord'
import { selectFindRecordExclusion } from '../attendance/recordExclusion'
import { selectAttendanceBySubjectId, selectSubjectIndex } from '../attendance/subjectAttendance'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { isLoggedAfter, type PendingWrite } from '../sync/pendingWrite'
import { listRecords } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { getDaySchedule } from '../timetable/occurrences'
import { findMatchingSubject } from '../timetable/rescanMatching'
import { selectEnrollment, selectSchedule, selectTimetable } from '../timetable/schedule'
import { listSubjects } from '../timetable/subjects'

type Totals = Pick<AttendanceBaseline, 'attendedCount' | 'heldCount'>

export type CarryOverOffer = {
  subject: Subject
  /** What the subject shows once the offer is accepted. */
  totals: Totals
  baseline: AttendanceBaseline
  /** Marks from the day of the move whose class is in the new timetable too, as records of that class. */
  movedRecords: Omit<AttendanceRecord, 'loggedAt'>[]
}

/** One subject in one timetable, with its displayed totals and the records that count towards them. */
type SubjectHistory = {
  totals: Totals
  records: AttendanceRecord[]
  /** Empty without a baseline, so that it sorts before every date. */
  baselineDate: string
  baselineLoggedAt: string | null
}

/** Lists the other timetables that the student has followed in the current term. */
function listSourceTimetables(data: StudentData): Timetable[] {
  const { timetables, account } = data
  const { followedFrom } = selectEnrollment(data)
  const replacedByNewTerm = timetables.filter(({ ownerId, version }) =>
    timetables.some((other) => other.ownerId === ownerId && other.version > version),
  )
  const termStart =
    replacedByNewTerm
      .map(({ archivedOn }) => archivedOn ?? '')
      .sort()
      .pop() ?? ''

  return timetables.filter(
    (timetable) =>
      timetable.id !== account.timetableId &&
      !replacedByNewTerm.includes(timetable) &&
      (timetable.termEnd === null || timetable.termEnd >= followedFrom) &&
      account.enrollments.some((entry) => entry.timetableId === timetable.id && entry.followedFrom >= termStart),
  )
}

/** Selects the present and absent records that count, by the subject that now stands for them. */
const selectCountedRecords = createSelector(
  [(data: StudentData) => data.records, selectSubjectIndex, selectFindRecordExclusion],
  (records, subjectById, findExclusion) => {
    const recordsBySubjectId = new Map([...subjectById.keys()].map((id): [string, AttendanceRecord[]] => [id, []]))
    for (const record of listRecords(records)) {
      if (record.status === null || record.status === 'cancelled' || findExclusion(record)) continue
      recordsBySubjectId.get(subjectById.get(record.subjectId)?.id ?? record.subjectId)?.push(record)
    }
    return recordsBySubjectId
  },
)

function readHistory(data: StudentData, subject: Subject): SubjectHistory {
  const attendance = selectAttendanceBySubjectId(data).get(subject.id)
  const { baseline, loggedAt } = getSubjectPreference(data.account, subject.id)
  return {
    totals: { attendedCount: attendance?.presentCount ?? 0, heldCount: attendance?.heldCount ?? 0 },
    records: selectCountedRecords(data).get(subject.id) ?? [],
    baselineDate: baseline?.baselineDate ?? '',
    baselineLoggedAt: loggedAt,
  }
}

function addRecords(totals: Totals, records: Pick<AttendanceRecord, 'status'>[], sign: 1 | -1): Totals {
  const presentCount = records.filter(({ status }) => status === 'present').length
  const attendedCount = Math.max(0, totals.attendedCount + sign * presentCount)
  return { attendedCount, heldCount: Math.max(attendedCount, totals.heldCount + sign * records.length) }
}

/** Two timetables that list one subject at one time on one date describe one class. */
const getStartKey = ({ date, start }: AttendanceRecord): string => `${date}/${start}`

function hasLaterBaseline(history: SubjectHistory, other: SubjectHistory): boolean {
  if (history.baselineDate !== other.baselineDate) return history.baselineDate > other.baselineDate
  return history.baselineLoggedAt !== null && isLoggedAfter(history.baselineLoggedAt, other.baselineLoggedAt)
}

/** The latest baseline covers everything before it, and each later class counts once. Later histories win a clash. */
function combineHistories(histories: SubjectHistory[]): { totals: Totals; records: AttendanceRecord[] } {
  const latest = histories.reduce((best, history) => (hasLaterBaseline(history, best) ? history : best))
  const isAfterBaseline = ({ date, loggedAt }: AttendanceRecord): boolean =>
    date === latest.baselineDate ? isLoggedAfter(loggedAt, latest.baselineLoggedAt) : date > latest.baselineDate

  const recordsAfterBaseline = histories.flatMap((history) =>
    history === latest ? history.records : history.records.filter(isAfterBaseline),
  )
  const records = [...new Map(recordsAfterBaseline.map((record) => [getStartKey(record), record])).values()]
  return { totals: addRecords(addRecords(latest.totals, latest.records, -1), records, 1), records }
}

function createOffer(data: StudentData, subject: Subject, sources: Timetable[]): CarryOverOffer | [] {
  const timetable = selectTimetable(data)
  const baselineDate = selectEnrollment(data).followedFrom
  const current = readHistory(data, subject)
  if (current.baselineDate >= baselineDate) return []

  const earlierHistories = sources.flatMap((source) => {
    const match = findMatchingSubject(source, subject)
    // The match must hold both ways, or a lecture's totals would also go to the lab that shares its code.
    return match && findMatchingSubject(timetable, match)?.id === subject.id ? readHistory(data, match) : []
  })
  const { totals, records } = combineHistories([...earlierHistories, current])
  if (totals.heldCount === current.totals.heldCount) return []

  const { occurrences } = getDaySchedule(selectSchedule(data), baselineDate)
  const movedRecords = records
    .filter((record) => record.date === baselineDate && !current.records.includes(record))
    .flatMap(({ start, status }) => {
      const sameClass = occurrences.find(
        (occurrence) => occurrence.subject.id === subject.id && occurrence.start === start,
      )
      return sameClass && !isOccurrenceMarked(data, sameClass) ? { ...toRecordTarget(sameClass), status } : []
    })
  const countedOnTop = [...current.records.filter(({ date }) => date >= baselineDate), ...movedRecords]
  return { subject, totals, baseline: { ...addRecords(totals, countedOnTop, -1), baselineDate }, movedRecords }
}

const NO_OFFERS: CarryOverOffer[] = []

/** Selects an offer for each subject that has attendance in another timetable of this term and has not taken it over. */
export const selectCarryOverOffers = createSelector(
  [(data: StudentData) => data.account, (data: StudentData) => data.timetables, (data: StudentData) => data.records],
  (account, timetables, records): CarryOverOffer[] => {
    const data = { account, timetables, records }
    const sources = listSourceTimetables(data)
    if (sources.length === 0) return NO_OFFERS
    const { timetable, hiddenSubjectIds } = selectSchedule(data)
    return listSubjects(timetable)
      .filter(({ id }) => !hiddenSubjectIds.has(id))
      .flatMap((subject) => createOffer(data, subject, sources))
  },
)

export function createCarryOverWrites(data: StudentData, offers: CarryOverOffer[], nowMs: number): PendingWrite[] {
  return offers.flatMap(({ subject, baseline, movedRecords }) => [
    ...createBaselineWrites(data, subject.id, baseline, nowMs),
    ...movedRecords.map((record) => createRecordWrite(data.records, record, record.status, nowMs)),
  ])
}

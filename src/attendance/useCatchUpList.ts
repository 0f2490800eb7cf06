import { useState } from 'react'

import { findRecord } from '../sync/recordIndex'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { selectEndedOccurrences } from './unmarkedOccurrences'

type CatchUpList = {
  /** Also holds the classes marked since mount, so that no row moves during a run of taps. */
  occurrences: Occurrence[]
  isUnmarked(occurrence: Occurrence): boolean
}

export function useCatchUpList(subjectId: string | undefined): CatchUpList {
  const now = useNow()
  const endedOccurrences = useStudentData((data) => selectEndedOccurrences(data, now))
  const records = useStudentData((data) => data.records)
  const [initialRecords] = useState(records)
  const isUnmarked = (occurrence: Occurrence): boolean => !findRecord(records, occurrence)?.status

  const occurrences = endedOccurrences
    .filter(({ subject }) => subjectId === undefined || subject.id === subjectId)
    .filter((occurrence) => isUnmarked(occurrence) || !findRecord(initialRecords, occurrence)?.status)
  return { occurrences, isUnmarked }
}

import { useState } from 'react'

import { useStudentData } from '../sync/UserSessionContext'
import { useNow } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { isOccurrenceMarked } from './classRecord'
import { selectEndedOccurrences } from './unmarkedOccurrences'

type CatchUpList = {
  /** Also holds the classes marked since mount, so that no row moves during a run of taps. */
  occurrences: Occurrence[]
  isUnmarked(occurrence: Occurrence): boolean
}

export function useCatchUpList(subjectId: string | undefined): CatchUpList {
  const now = useNow()
  const data = useStudentData((studentData) => studentData)
  const [initialData] = useState(data)
  const isUnmarked = (occurrence: Occurrence): boolean => !isOccurrenceMarked(data, occurrence)

  const occurrences = selectEndedOccurrences(data, now)
    .filter(({ subject }) => subjectId === undefined || subject.id === subjectId)
    .filter((occurrence) => isUnmarked(occurrence) || !isOccurrenceMarked(initialData, occurrence))
  return { occurrences, isUnmarked }
}

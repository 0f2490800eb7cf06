import { useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'

import type { Timetable } from '../api/generated/types.gen'
import { zTimetable } from '../api/generated/zod.gen'
import { useServices } from '../services/ServicesContext'
import { useUserSession } from '../sync/UserSessionContext'

const DOCUMENT_NAME = 'acknowledgedTimetable'

/** The timetable as the student last knew it on this device: undefined while loading, null when there is none. */
export function useAcknowledgedTimetable(): Timetable | null | undefined {
  const { localDocuments } = useUserSession()
  return useQuery({
    queryKey: [DOCUMENT_NAME],
    queryFn: () => localDocuments.read(DOCUMENT_NAME, zTimetable),
    staleTime: Infinity,
  }).data
}

export function useAcknowledgeTimetable(): (timetable: Timetable) => void {
  const { localDocuments, queryClient } = useUserSession()
  const { reportError } = useServices()
  return useCallback(
    (timetable) => {
      queryClient.setQueryData([DOCUMENT_NAME], timetable)
      localDocuments.write(DOCUMENT_NAME, timetable).catch(reportError)
    },
    [localDocuments, queryClient, reportError],
  )
}

import { useQuery } from '@tanstack/react-query'
import { z } from 'zod'

import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { selectEnrollment } from '../timetable/schedule'
import { type CarryOverOffer, selectCarryOverOffers } from './carryOver'

const subjectIdsSchema = z.array(z.string())

type CarryOverOffers = {
  /** Empty until `isLoaded`. */
  offers: CarryOverOffer[]
  isLoaded: boolean
  declineOffers(declined: CarryOverOffer[]): Promise<void>
}

/** The offers that the student has not declined on this device since their latest move. */
export function useCarryOverOffers(): CarryOverOffers {
  const { localDocuments, queryClient } = useUserSession()
  const offers = useStudentData(selectCarryOverOffers)
  const { timetableId, followedFrom } = useStudentData(selectEnrollment)
  const documentName = `declinedCarryOver/${timetableId}/${followedFrom}`
  const { data: declinedIds = [], isPending } = useQuery({
    queryKey: [documentName],
    queryFn: async () => (await localDocuments.read(documentName, subjectIdsSchema)) ?? [],
    staleTime: Infinity,
  })

  return {
    offers: isPending ? [] : offers.filter(({ subject }) => !declinedIds.includes(subject.id)),
    isLoaded: !isPending,
    async declineOffers(declined) {
      const subjectIds = [...declinedIds, ...declined.map(({ subject }) => subject.id)]
      queryClient.setQueryData([documentName], subjectIds)
      await localDocuments.write(documentName, subjectIds)
    },
  }
}

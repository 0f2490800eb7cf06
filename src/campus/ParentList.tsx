import { useMutation } from '@tanstack/react-query'

import { useUserSession } from '../sync/UserSessionContext'
import type { EntryCreation } from './AddEntrySheet'
import { CAMPUS_QUERY_KEY, CampusList, type CampusListProps } from './CampusList'
import type { ParentLevel } from './campusLevels'

/** The list of colleges or of batches. A new entry is selected at once. */
export function ParentList({ level, ...listProps }: CampusListProps & { level: ParentLevel }) {
  const { client, queryClient } = useUserSession()
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (name: string) => level.createEntry(client, name),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [CAMPUS_QUERY_KEY, level.noun] }),
  })
  const creation: EntryCreation = {
    explanation: 'Everyone can see this name, so write it the way your classmates would search for it.',
    submitLabel: `Add ${level.noun}`,
    submit: (name, onCreated) => mutate(name, { onSuccess: onCreated }),
    reset,
    isPending,
    error,
  }

  return <CampusList {...listProps} level={level} creation={creation} />
}

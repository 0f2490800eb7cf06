import { listMembers } from '../api/generated/sdk.gen'
import type { Member } from '../api/generated/types.gen'
import { type PagedSearch, usePagedSearch } from './usePagedSearch'

export const MEMBERS_QUERY_KEY = 'members'

export function useMembers(sectionId: string): PagedSearch<Member> {
  return usePagedSearch([MEMBERS_QUERY_KEY, sectionId], (client, query) =>
    listMembers({ client, path: { sectionId }, query }),
  )
}

export function getMemberName({ displayName }: Member): string {
  return displayName || 'Unnamed student'
}

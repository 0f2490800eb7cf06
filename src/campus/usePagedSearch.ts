import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type { ApiClient } from '../api/apiClient'
import { useUserSession } from '../sync/UserSessionContext'
import type { PageQuery } from './campusLevels'

const PAGE_SIZE = 30
const SEARCH_DEBOUNCE_MS = 250
const MAX_SEARCH_LENGTH = 120

type Page<Item> = { count: number; results: Item[] }

export type PagedSearch<Item extends { id: string }> = ReturnType<typeof usePagedSearch<Item>>

/** A list that the server searches and pages. The previous results stay while a new search loads. */
export function usePagedSearch<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (client: ApiClient, query: PageQuery) => Promise<Page<Item>>,
) {
  const { client } = useUserSession()
  const [searchText, setSearchText] = useState('')
  const [search, setSearch] = useState('')

  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim().slice(0, MAX_SEARCH_LENGTH)), SEARCH_DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [searchText])

  const query = useInfiniteQuery({
    queryKey: [...queryKey, search],
    queryFn: ({ pageParam }) => fetchPage(client, { search: search || undefined, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ count }, _pages, offset) => (offset + PAGE_SIZE < count ? offset + PAGE_SIZE : null),
    placeholderData: keepPreviousData,
  })
  // An entry added between two requests shifts the offsets, so a page can repeat an item.
  const itemById = new Map(query.data?.pages.flatMap((page) => page.results).map((item) => [item.id, item]))

  return {
    searchText,
    setSearchText,
    /** The search that was last sent, which lags `searchText`. */
    search,
    items: [...itemById.values()],
    query,
    loadNextPage(): void {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage()
    },
  }
}

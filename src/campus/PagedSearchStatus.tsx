import type { ReactNode } from 'react'

import { describeError } from '../api/describeError'
import { Banner } from '../ui/Banner'
import { SkeletonRows } from '../ui/SkeletonRows'
import { LoadError } from './LoadError'
import type { PagedSearch } from './usePagedSearch'

type PagedSearchStatusProps = { list: PagedSearch<{ id: string }>; pluralNoun: string; emptyState: ReactNode }

/** What goes below a list's rows: its loading, error or empty state. */
export function PagedSearchStatus({ list: { query, items }, pluralNoun, emptyState }: PagedSearchStatusProps) {
  const retry = (): void => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())

  if (query.isPending || query.isFetchingNextPage) return <SkeletonRows rowCount={items.length > 0 ? 1 : 4} />
  if (query.isError && items.length === 0) {
    return <LoadError title={`Couldn't load the ${pluralNoun}`} error={query.error} onRetry={retry} />
  }
  if (query.isError) {
    const action = { label: 'Retry', onPress: retry }
    return <Banner tone="warning" icon="cloud-offline-outline" message={describeError(query.error)} action={action} />
  }
  return items.length === 0 ? emptyState : null
}

import { type ReactNode, useState } from 'react'

import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { Chip } from '../ui/Chip'
import { EmptyState } from '../ui/EmptyState'
import { ListScreen } from '../ui/ListScreen'
import { ProgressBar } from '../ui/ProgressBar'
import type { ScreenFrameProps } from '../ui/ScreenFrame'
import { SearchField } from '../ui/SearchField'
import { SectionLabel } from '../ui/SectionLabel'
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible'
import { AddEntrySheet, type EntryCreation } from './AddEntrySheet'
import { CampusEntryRow, LEVEL_ICONS } from './CampusEntryRow'
import type { CampusLevel, CampusReference } from './campusLevels'
import { PagedSearchStatus } from './PagedSearchStatus'
import { PersonalTimetableButton } from './PersonalTimetableButton'
import { usePagedSearch } from './usePagedSearch'

export const CAMPUS_QUERY_KEY = 'campus'

const STEP_NUMBERS = { college: 1, batch: 2, section: 3 }
const STEP_COUNT = 3

export type CampusListProps = Pick<ScreenFrameProps, 'subtitle' | 'trailing' | 'onBack'> & {
  /** Shown above the list until a search is typed. */
  shortcut?: ReactNode
  onSelect: (entry: CampusReference) => void
}

type Props = CampusListProps & {
  level: CampusLevel
  creation: EntryCreation
  /** Hides the add sheet and keeps its text, because iOS shows one of two sibling sheets only. */
  isCoveredBySheet?: boolean
}

/** One step of the campus picker: a searchable, paged list to which the student can add. */
export function CampusList({
  level,
  creation,
  isCoveredBySheet = false,
  subtitle,
  shortcut,
  onSelect,
  ...frameProps
}: Props) {
  const { noun, pluralNoun } = level
  const list = usePagedSearch([CAMPUS_QUERY_KEY, noun, level.parentId], level.listEntries)
  const [isAdding, setIsAdding] = useState(false)
  const [isSearchFocused, setIsSearchFocused] = useState(false)
  const isTypingSearch = useIsKeyboardVisible() && isSearchFocused
  const followsPersonalTimetable = useStudentData(({ account }) => account.timetableId !== null && !account.section)
  const stepLabel = `Step ${STEP_NUMBERS[noun]} of ${STEP_COUNT}`
  const addAction = { label: `Add ${noun}`, icon: 'add', onPress: () => setIsAdding(true) } as const
  const isEmpty = list.query.isSuccess && list.items.length === 0

  function closeSheet(): void {
    setIsAdding(false)
    creation.reset()
  }

  function selectEntry({ id, name }: CampusReference): void {
    closeSheet()
    onSelect({ id, name })
  }

  const emptyState = (
    <EmptyState
      icon={list.search ? 'search-outline' : LEVEL_ICONS[noun]}
      title={list.search ? `No ${noun} matches` : `No ${pluralNoun} yet`}
      message={`${list.search ? 'Check the spelling, or add' : "You're the first here. Add"} yours so that your classmates can find it.`}
      action={addAction}
    />
  )

  return (
    <>
      <ListScreen
        {...frameProps}
        title={`Choose your ${noun}`}
        subtitle={joinDetails(stepLabel, subtitle)}
        listHeader={
          <>
            <ProgressBar thin label={stepLabel} percent={(100 * STEP_NUMBERS[noun]) / STEP_COUNT} />
            <SearchField
              label={`Search ${pluralNoun}`}
              value={list.searchText}
              onChangeText={list.setSearchText}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
            />
            {list.searchText === '' && shortcut}
            {!isEmpty && (
              <SectionLabel title={list.search ? 'Matches' : `All ${pluralNoun}`} trailing={<Chip {...addAction} />} />
            )}
          </>
        }
        sections={[{ key: noun, data: list.items }]}
        keyExtractor={(entry) => entry.id}
        renderRow={(entry) => <CampusEntryRow level={level} entry={entry} onSelect={selectEntry} />}
        onEndReached={list.loadNextPage}
        listFooter={<PagedSearchStatus list={list} pluralNoun={pluralNoun} emptyState={emptyState} />}
        footer={!followsPersonalTimetable && !isTypingSearch && <PersonalTimetableButton />}
      />
      {isAdding && !isCoveredBySheet && (
        <AddEntrySheet level={level} list={list} creation={creation} onSelect={selectEntry} onClose={closeSheet} />
      )}
    </>
  )
}

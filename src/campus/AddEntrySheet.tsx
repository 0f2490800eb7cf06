import { useState } from 'react'

import { hasErrorCode } from '../api/errors'
import { SubmitButton } from '../auth/SubmitButton'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Sheet } from '../ui/Sheet'
import { TextField } from '../ui/TextField'
import { CampusEntryRow } from './CampusEntryRow'
import type { CampusEntry, CampusLevel, CampusReference } from './campusLevels'
import type { PagedSearch } from './usePagedSearch'

const MAX_SUGGESTION_COUNT = 3

/** How a list adds an entry, and the state of that request. */
export type EntryCreation = {
  explanation: string
  submitLabel: string
  /** `onCreated` is called unless the creation itself leaves the picker. */
  submit(name: string, onCreated: (entry: CampusReference) => void): void
  reset(): void
  isPending: boolean
  error: Error | null
}

type AddEntrySheetProps = {
  level: CampusLevel
  list: PagedSearch<CampusEntry>
  creation: EntryCreation
  onSelect: (entry: CampusReference) => void
  onClose: () => void
}

/** The name is the list's search text, so its results are the near-duplicates and closing loses nothing. */
export function AddEntrySheet({ level, list, creation, onSelect, onClose }: AddEntrySheetProps) {
  const [isSubmitted, setIsSubmitted] = useState(false)
  const parsedName = level.nameSchema.safeParse(list.searchText)
  const existingId = hasErrorCode(creation.error, 'name_exists') ? creation.error.body.existingId : undefined
  const hasSuggestions = list.search !== '' && !list.query.isPlaceholderData && list.items.length > 0

  function changeName(name: string): void {
    list.setSearchText(name)
    creation.reset()
  }

  function submitName(): void {
    setIsSubmitted(true)
    if (parsedName.success && !creation.isPending) creation.submit(parsedName.data, onSelect)
  }

  function selectExistingEntry(id: string): void {
    onSelect(list.items.find((entry) => entry.id === id) ?? { id, name: list.searchText.trim() })
  }

  const footer = existingId ? (
    <Button label={`Use the existing ${level.noun}`} onPress={() => selectExistingEntry(existingId)} />
  ) : (
    <SubmitButton
      label={creation.submitLabel}
      error={creation.error}
      loading={creation.isPending}
      onPress={submitName}
    />
  )

  return (
    <Sheet visible title={`Add your ${level.noun}`} subtitle={creation.explanation} footer={footer} onClose={onClose}>
      <TextField
        label="Name"
        placeholder={`Like “${level.exampleName}”`}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        editable={!creation.isPending}
        value={list.searchText}
        error={isSubmitted ? parsedName.error?.issues[0]?.message : undefined}
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      {existingId && (
        <Banner icon="information-circle-outline" message={`This ${level.noun} is already in the list.`} />
      )}
      {hasSuggestions && (
        <>
          <SectionLabel title="Is it one of these?" />
          <RowGroup>
            {list.items.slice(0, MAX_SUGGESTION_COUNT).map((entry) => (
              <CampusEntryRow key={entry.id} level={level} entry={entry} onSelect={onSelect} />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useStudentData } from '../sync/UserSessionContext'
import { selectCanEditTimetable } from '../timetable/schedule'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { DiscardDraftSheet } from './DiscardDraftSheet'
import type { DraftKind } from './draftStore'
import { describeDraft } from './reviewText'
import { useStoredDraft } from './useStoredDraft'

const ROW_BY_KIND = {
  scan: { title: 'Resume your scan', icon: 'scan-outline', discardLabel: 'Discard scan' },
  manual: { title: 'Resume your edits', icon: 'create-outline', discardLabel: 'Discard edits' },
} as const

/** Offers to resume or discard the unsaved draft of `kind`, if there is one. */
export function DraftBanner({ kind, note, onResume }: { kind: DraftKind; note: string; onResume(): void }) {
  const { draft, discardDraft } = useStoredDraft(kind)
  const [isDiscarding, setIsDiscarding] = useState(false)
  const { title, icon, discardLabel } = ROW_BY_KIND[kind]
  if (!draft) return null

  function confirmDiscard(): void {
    setIsDiscarding(false)
    discardDraft()
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={`${describeDraft(draft)} · ${note}`}
          icon={icon}
          iconTone="warning"
          chevron={false}
          onPress={onResume}
          action={
            <IconButton
              icon="trash-outline"
              tone="neutral"
              label={discardLabel}
              onPress={() => setIsDiscarding(true)}
            />
          }
        />
      </RowGroup>
      <DiscardDraftSheet visible={isDiscarding} onConfirm={confirmDiscard} onClose={() => setIsDiscarding(false)} />
    </>
  )
}

export function ScanDraftBanner() {
  const navigation = useNavigation()
  const canEdit = useStudentData(selectCanEditTimetable)
  if (!canEdit) return null

  return (
    <>
      <DraftBanner kind="scan" note="Not saved yet" onResume={() => navigation.navigate('ScanReview')} />
      <DraftBanner kind="manual" note="Not saved yet" onResume={() => navigation.navigate('ManualEntry')} />
    </>
  )
}

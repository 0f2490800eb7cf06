import { useState } from 'react'

import type { Subject, SubjectPreference } from '../api/generated/types.gen'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { useUpdateSubjectPreference } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { Button } from '../ui/Button'
import { SegmentedControl, type SegmentedOption } from '../ui/SegmentedControl'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { LeadTimeField } from './LeadTimeField'
import { formatLeadTime } from './reminderText'

type ReminderMode = 'default' | 'custom' | 'muted'

const MODE_OPTIONS: SegmentedOption<ReminderMode>[] = [
  { value: 'default', label: 'Usual time' },
  { value: 'custom', label: 'Own time' },
  { value: 'muted', label: 'Mute' },
]

function getReminderMode({ isMuted, leadMin }: SubjectPreference): ReminderMode {
  if (isMuted) return 'muted'
  return leadMin === null ? 'default' : 'custom'
}

/** Edits one subject's lead time and mute. Mount it only while it is open. */
export function SubjectReminderSheet({ subject, onClose }: { subject: Subject; onClose(): void }) {
  const updateSubjectPreference = useUpdateSubjectPreference()
  const account = useStudentData((data) => data.account)
  const preference = getSubjectPreference(account, subject.id)
  const { defaultLeadMin } = account.settings
  const [mode, setMode] = useState(getReminderMode(preference))
  const [leadMinutes, setLeadMinutes] = useState(preference.leadMin ?? defaultLeadMin)

  function savePreference(): void {
    const leadMin = mode === 'custom' ? leadMinutes : null
    void updateSubjectPreference(subject.id, mode === 'muted' ? { isMuted: true } : { isMuted: false, leadMin })
    onClose()
  }

  return (
    <Sheet visible title={subject.name} onClose={onClose} footer={<Button label="Save" onPress={savePreference} />}>
      <SegmentedControl label="Reminders" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'custom' ? (
        <LeadTimeField value={leadMinutes} onChange={setLeadMinutes} />
      ) : (
        <Text variant="callout" tone="muted">
          {mode === 'muted'
            ? 'No reminders for this subject. It stays in your timetable and attendance.'
            : `${formatLeadTime(defaultLeadMin)}, like your other subjects.`}
        </Text>
      )}
    </Sheet>
  )
}

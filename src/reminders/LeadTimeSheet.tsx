import { useState } from 'react'

import { useUpdateSettings } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { LeadTimeField } from './LeadTimeField'

/** Edits the default lead time. Mount it only while it is open. */
export function LeadTimeSheet({ onClose }: { onClose(): void }) {
  const updateSettings = useUpdateSettings()
  const [leadMinutes, setLeadMinutes] = useState(useStudentData(({ account }) => account.settings.defaultLeadMin))

  function saveLeadTime(): void {
    void updateSettings({ defaultLeadMin: leadMinutes })
    onClose()
  }

  return (
    <Sheet
      visible
      title="Remind me"
      subtitle="For every subject without a time of its own."
      onClose={onClose}
      footer={<Button label="Save" onPress={saveLeadTime} />}
    >
      <LeadTimeField value={leadMinutes} onChange={setLeadMinutes} />
    </Sheet>
  )
}

import { useState } from 'react'

import type { Subject } from '../api/generated/types.gen'
import type { StackScreenProps } from '../navigation/routeParams'
import { selectRemindableSubjects } from '../reminders/reminderSubjects'
import { formatLeadTime } from '../reminders/reminderText'
import { SubjectReminderSheet } from '../reminders/SubjectReminderSheet'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { useToday } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'
import { ListScreen } from '../ui/ListScreen'
import { SubjectStripe } from '../ui/SubjectStripe'

export function SubjectRemindersScreen({ navigation }: StackScreenProps<'SubjectReminders'>) {
  const today = useToday()
  const account = useStudentData((data) => data.account)
  const subjects = useStudentData((data) => selectRemindableSubjects(data, today))
  const [selectedSubject, setSelectedSubject] = useState<Subject | null>(null)

  function renderSubject(subject: Subject) {
    const { isMuted, leadMin } = getSubjectPreference(account, subject.id)
    const mutedChip = <Chip tone="neutral" icon="notifications-off-outline" label="Muted" />
    return (
      <ListRow
        leading={<SubjectStripe colour={subject.colour} />}
        title={subject.name}
        subtitle={isMuted ? 'No reminders' : formatLeadTime(leadMin ?? account.settings.defaultLeadMin)}
        trailing={isMuted ? mutedChip : leadMin !== null && <Chip label="Own time" />}
        onPress={() => setSelectedSubject(subject)}
      />
    )
  }

  return (
    <>
      <ListScreen
        title="By subject"
        subtitle="Give a subject its own time, or mute it"
        onBack={navigation.goBack}
        sections={[{ key: 'subjects', data: subjects }]}
        keyExtractor={({ id }) => id}
        renderRow={renderSubject}
        emptyState={
          <EmptyState
            icon="options-outline"
            title="No subjects yet"
            message="They appear here once your timetable has classes."
            action={{ label: 'Open timetable', onPress: () => navigation.popTo('Tabs', { screen: 'Timetable' }) }}
          />
        }
      />
      {selectedSubject && <SubjectReminderSheet subject={selectedSubject} onClose={() => setSelectedSubject(null)} />}
    </>
  )
}

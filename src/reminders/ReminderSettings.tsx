import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useServices } from '../services/ServicesContext'
import { useUpdateSettings } from '../sync/useEnqueueWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { useTimeFormat, useToday } from '../time/useClock'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { SwitchRow } from '../ui/SwitchRow'
import { ExactAlarmRow } from './ExactAlarmRow'
import { LeadTimeSheet } from './LeadTimeSheet'
import { PermissionBanner } from './PermissionBanner'
import { useReminderState } from './ReminderManagerContext'
import { selectRemindableSubjects } from './reminderSubjects'
import { describeNextReminder, describeSubjectOverrides, formatLeadTime } from './reminderText'

export function ReminderSettings() {
  const navigation = useNavigation()
  const { openExactAlarmSettings } = useServices().pushGateway
  const updateSettings = useUpdateSettings()
  const today = useToday()
  const timeFormat = useTimeFormat()
  const account = useStudentData((data) => data.account)
  const subjectIds = useStudentData((data) => selectRemindableSubjects(data, today)).map(({ id }) => id)
  const { permission, pendingReminders } = useReminderState((state) => state)
  const [isLeadTimeOpen, setIsLeadTimeOpen] = useState(false)
  const { remindersOn, defaultLeadMin, classEndPromptOn } = account.settings

  function describeStatus(): string {
    if (!remindersOn) return 'Off'
    if (!pendingReminders) return 'On'
    return permission === 'granted'
      ? describeNextReminder(pendingReminders, today, timeFormat)
      : 'Needs your permission'
  }

  return (
    <>
      <SectionLabel title="Reminders" />
      <PermissionBanner />
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Class reminders"
          subtitle={describeStatus()}
          value={remindersOn}
          onValueChange={(isOn) => void updateSettings({ remindersOn: isOn })}
        />
        {remindersOn && [
          <ListRow
            key="leadTime"
            icon="alarm-outline"
            title="Remind me"
            subtitle={formatLeadTime(defaultLeadMin)}
            onPress={() => setIsLeadTimeOpen(true)}
          />,
          <ListRow
            key="subjects"
            icon="options-outline"
            title="By subject"
            subtitle={describeSubjectOverrides(account, subjectIds)}
            onPress={() => navigation.navigate('SubjectReminders')}
          />,
          <SwitchRow
            key="classEndPrompt"
            icon="checkmark-done-outline"
            title="Ask after class"
            subtitle="Mark it from the notification"
            value={classEndPromptOn}
            onValueChange={(isOn) => void updateSettings({ classEndPromptOn: isOn })}
          />,
          <ListRow
            key="upcoming"
            icon="list-outline"
            title="Upcoming reminders"
            subtitle={pendingReminders ? `${pendingReminders.length || 'None'} in the next 7 days` : undefined}
            onPress={() => navigation.navigate('UpcomingReminders')}
          />,
        ]}
        {remindersOn && openExactAlarmSettings && <ExactAlarmRow openSettings={openExactAlarmSettings} />}
      </RowGroup>
      {isLeadTimeOpen && <LeadTimeSheet onClose={() => setIsLeadTimeOpen(false)} />}
    </>
  )
}

import type { Account } from '../api/generated/types.gen'
import { formatSectionLabel } from '../campus/campusLevels'
import { joinDetails } from '../common/text'
import { ReminderSettings } from '../reminders/ReminderSettings'
import { useServices } from '../services/ServicesContext'
import { AccountSettings } from '../settings/AccountSettings'
import { AppearanceSettings } from '../settings/AppearanceSettings'
import { AttendanceSettings } from '../settings/AttendanceSettings'
import { SectionSettings } from '../settings/SectionSettings'
import { SyncChip } from '../sync/SyncChip'
import { useStudentData } from '../sync/UserSessionContext'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'

function describeMembership({ role, section }: Account): string {
  if (!section) return 'Your own timetable'
  return joinDetails(
    role === 'maintainer' ? 'Maintainer' : 'Student',
    formatSectionLabel(section.batchName, section.name),
  )
}

export function SettingsScreen() {
  const { device } = useServices()
  const subtitle = useStudentData(({ account }) => describeMembership(account))

  return (
    <Screen title="Settings" subtitle={subtitle} trailing={<SyncChip />}>
      <AppearanceSettings />
      <ReminderSettings />
      <AttendanceSettings />
      <SectionSettings />
      <AccountSettings />
      <Text variant="caption" tone="muted" align="center">
        Rollbell {device.appVersion}
      </Text>
    </Screen>
  )
}

import { useNavigation } from '@react-navigation/native'

import { useServices } from '../services/ServicesContext'
import { useStudentData } from '../sync/UserSessionContext'
import { Banner } from '../ui/Banner'
import { useReminderState } from './ReminderManagerContext'

/** Shows while the student wants reminders and the system does not allow them. */
export function PermissionBanner() {
  const navigation = useNavigation()
  const { device, reportError } = useServices()
  const permission = useReminderState((state) => state.permission)
  const areRemindersOn = useStudentData(({ account }) => account.settings.remindersOn)
  if (!areRemindersOn) return null

  if (permission === 'requestable') {
    const action = { label: 'Turn on', onPress: () => navigation.navigate('ReminderIntro') }
    return <Banner icon="notifications-outline" message="Get a reminder before each class" action={action} />
  }
  if (permission === 'blocked') {
    const action = { label: 'Open settings', onPress: () => void device.openSystemSettings().catch(reportError) }
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message="Notifications are off, so reminders can't ring"
        action={action}
      />
    )
  }
  return null
}

import type { StackScreenProps } from '../navigation/routeParams'
import { AgendaRow } from '../reminders/AgendaRow'
import { PermissionBanner } from '../reminders/PermissionBanner'
import { buildReminderAgenda } from '../reminders/reminderAgenda'
import { useReminderState } from '../reminders/ReminderManagerContext'
import { MAX_PENDING_COUNT } from '../reminders/reminderPlan'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { useToday } from '../time/useClock'
import { EmptyState } from '../ui/EmptyState'
import { ListScreen } from '../ui/ListScreen'
import { SkeletonRows } from '../ui/SkeletonRows'
import { Text } from '../ui/Text'

export function UpcomingRemindersScreen({ navigation }: StackScreenProps<'UpcomingReminders'>) {
  const today = useToday()
  const data = useStudentData((studentData) => studentData)
  const { permission, pendingReminders } = useReminderState((state) => state)
  const isGranted = permission === 'granted'
  const agenda = pendingReminders && isGranted ? buildReminderAgenda(data, pendingReminders, today) : []

  const emptyState = (
    <EmptyState
      icon="notifications-off-outline"
      title="No reminders are set"
      message={
        isGranted
          ? 'You have no classes in the next 7 days, or their subjects are muted.'
          : 'They are set as soon as you allow notifications.'
      }
    />
  )

  return (
    <ListScreen
      title="Upcoming reminders"
      subtitle="Set on this phone for the next 7 days"
      onBack={navigation.goBack}
      listHeader={!isGranted && <PermissionBanner />}
      sections={agenda.map(({ date, items }) => ({
        key: date,
        title: date === today ? 'Today' : formatDate(date, 'long'),
        data: items,
      }))}
      keyExtractor={({ id }) => id}
      renderRow={(item) => <AgendaRow item={item} />}
      emptyState={pendingReminders ? emptyState : <SkeletonRows />}
      listFooter={
        pendingReminders?.length === MAX_PENDING_COUNT && (
          <Text variant="caption" tone="muted" align="center">
            Your phone holds {MAX_PENDING_COUNT} at a time. Later ones are added as these ring.
          </Text>
        )
      }
    />
  )
}

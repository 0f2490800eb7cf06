import { useServices } from '../services/ServicesContext'
import { ListRow } from '../ui/ListRow'

/** The app cannot read whether exact alarms are allowed, so the row stays after they have been. */
export function ExactAlarmRow({ openSettings }: { openSettings(): Promise<void> }) {
  const { reportError } = useServices()
  return (
    <ListRow
      icon="stopwatch-outline"
      title="Ring on time"
      subtitle="Allow alarms, or Android may delay reminders"
      onPress={() => void openSettings().catch(reportError)}
    />
  )
}

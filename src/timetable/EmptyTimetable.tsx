import { useNavigation } from '@react-navigation/native'

import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'

export function EmptyTimetable({ canEdit }: { canEdit: boolean }) {
  const navigation = useNavigation()

  return (
    <Card>
      {canEdit ? (
        <EmptyState
          icon="calendar-outline"
          title="No timetable yet"
          message="Take a photo of your timetable and Rollbell fills in the week."
          action={{ label: 'Scan timetable', icon: 'scan-outline', onPress: () => navigation.navigate('Scan') }}
          secondaryAction={{ label: 'Enter manually', onPress: () => navigation.navigate('ManualEntry') }}
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="No timetable yet"
          message="Ask one of your section's maintainers to add it. It appears here as soon as they do."
        />
      )}
    </Card>
  )
}

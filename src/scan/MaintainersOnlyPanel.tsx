import { EmptyState } from '../ui/EmptyState'

export function MaintainersOnlyPanel() {
  return (
    <EmptyState
      icon="key-outline"
      tone="neutral"
      title="Maintainers edit this timetable"
      message="Ask one of them for the change, or switch to your own timetable in Settings."
    />
  )
}

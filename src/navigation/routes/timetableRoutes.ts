import { DayChangesScreen } from '../../screens/DayChangesScreen'
import { SlotEditScreen } from '../../screens/SlotEditScreen'
import { TermScreen } from '../../screens/TermScreen'

export type TimetableParams = {
  DayChanges: { date: string }
  SlotEdit: { slotId?: string; weekday?: number }
  Term: undefined
}

export const timetableScreens = {
  DayChanges: DayChangesScreen,
  SlotEdit: SlotEditScreen,
  Term: TermScreen,
}

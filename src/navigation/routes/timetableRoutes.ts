import { DayChangesScreen } from '../../screens/DayChangesScreen'
import { SlotEditScreen } from '../../screens/SlotEditScreen'
import { SubjectsScreen } from '../../screens/SubjectsScreen'
import { TermScreen } from '../../screens/TermScreen'

export type TimetableParams = {
  DayChanges: { date: string }
  SlotEdit: { slotId?: string; weekday?: number }
  Subjects: undefined
  Term: undefined
}

export const timetableScreens = {
  DayChanges: DayChangesScreen,
  SlotEdit: SlotEditScreen,
  Subjects: SubjectsScreen,
  Term: TermScreen,
}

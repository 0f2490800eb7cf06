import { ReminderIntroScreen } from '../../screens/ReminderIntroScreen'
import { SubjectRemindersScreen } from '../../screens/SubjectRemindersScreen'
import { UpcomingRemindersScreen } from '../../screens/UpcomingRemindersScreen'

export type ReminderParams = {
  ReminderIntro: undefined
  SubjectReminders: undefined
  UpcomingReminders: undefined
}

export const reminderScreens = {
  ReminderIntro: ReminderIntroScreen,
  SubjectReminders: SubjectRemindersScreen,
  UpcomingReminders: UpcomingRemindersScreen,
}

import { ReminderIntroScreen } from '../../screens/ReminderIntroScreen'

export type ReminderParams = {
  ReminderIntro: undefined
}

export const reminderScreens = {
  ReminderIntro: ReminderIntroScreen,
}

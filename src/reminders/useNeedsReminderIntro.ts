import { useStudentData } from '../sync/UserSessionContext'
import { useReminderState } from './ReminderManagerContext'

/** Whether the student wants reminders and the system can still be asked to allow them. */
export function useNeedsReminderIntro(): boolean {
  const areRemindersOn = useStudentData(({ account }) => account.settings.remindersOn)
  return useReminderState(({ permission }) => permission === 'requestable') && areRemindersOn
}

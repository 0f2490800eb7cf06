import { useStore } from 'zustand'

import { createRequiredContext } from '../common/createRequiredContext'
import type { ReminderManager } from './reminderManager'
import type { SchedulerState } from './reminderScheduler'

export const [ReminderManagerContext, useReminderManager] =
  createRequiredContext<ReminderManager>('ReminderManagerContext')

export function useReminderState<Selection>(select: (state: SchedulerState) => Selection): Selection {
  return useStore(useReminderManager().store, select)
}

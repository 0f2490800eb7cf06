import type { ApiClient } from '../api/apiClient'
import { addHolidayExemption, deleteHoliday, removeHolidayExemption } from '../api/generated/sdk.gen'
import type { Holiday } from '../api/generated/types.gen'
import type { HolidayAction } from './holidayList'

type HolidayActionDefinition = {
  send(options: { client: ApiClient; path: { holidayId: string } }): Promise<unknown>
  buttonLabel: string
  confirmLabel: string
  getQuestion(holiday: Holiday): string
  getConsequence(holiday: Holiday): string
  getOutcome(holiday: Holiday): string
}

const AUDIENCE_BY_SCOPE = { section: ' for your section', batch: ' for the whole batch', user: '' }

export const HOLIDAY_ACTIONS: Record<HolidayAction, HolidayActionDefinition> = {
  delete: {
    send: deleteHoliday,
    buttonLabel: 'Delete holiday',
    confirmLabel: 'Delete',
    getQuestion: ({ name }) => `Delete ${name}?`,
    getConsequence: ({ scope }) =>
      `Its classes and reminders come back${AUDIENCE_BY_SCOPE[scope]}, and attendance marked on those days counts again.`,
    getOutcome: ({ name }) => `${name} deleted`,
  },
  addExemption: {
    send: addHolidayExemption,
    buttonLabel: 'We still have classes',
    confirmLabel: 'Opt out',
    getQuestion: ({ name }) => `Opt out of ${name}?`,
    getConsequence: () => 'Your section gets its classes and reminders back. The other sections keep the holiday.',
    getOutcome: ({ name }) => `Your section has opted out of ${name}`,
  },
  removeExemption: {
    send: removeHolidayExemption,
    buttonLabel: 'Take this holiday',
    confirmLabel: 'Take holiday',
    getQuestion: ({ name }) => `Take ${name} off?`,
    getConsequence: () => "Your section's classes on those days are cleared, and their reminders are silenced.",
    getOutcome: ({ name }) => `Your section now has ${name} off`,
  },
}

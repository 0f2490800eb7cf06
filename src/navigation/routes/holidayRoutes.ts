import { AnnounceHolidayScreen } from '../../screens/AnnounceHolidayScreen'
import { HolidaysScreen } from '../../screens/HolidaysScreen'

export type HolidayParams = {
  AnnounceHoliday: { date?: string } | undefined
  Holidays: undefined
}

export const holidayScreens = {
  AnnounceHoliday: AnnounceHolidayScreen,
  Holidays: HolidaysScreen,
}

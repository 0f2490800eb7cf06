import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { AccountParams } from './routes/accountRoutes'
import type { AttendanceParams } from './routes/attendanceRoutes'
import type { HolidayParams } from './routes/holidayRoutes'
import type { PlannerParams } from './routes/plannerRoutes'
import type { ReminderParams } from './routes/reminderRoutes'
import type { ScanParams } from './routes/scanRoutes'
import type { TimetableParams } from './routes/timetableRoutes'

export type TabParams = {
  Today: { date?: string } | undefined
  Timetable: undefined
  Attendance: undefined
  Settings: undefined
}

export type StackParams = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
} & AccountParams &
  AttendanceParams &
  HolidayParams &
  PlannerParams &
  ReminderParams &
  ScanParams &
  TimetableParams

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>

declare global {
  // React Navigation types `useNavigation` through this global interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

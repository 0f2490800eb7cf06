import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import { OnboardingScreen } from '../screens/OnboardingScreen'
import { useStudentData } from '../sync/UserSessionContext'
import type { StackParams } from './routeParams'
import { accountScreens } from './routes/accountRoutes'
import { attendanceScreens } from './routes/attendanceRoutes'
import { holidayScreens } from './routes/holidayRoutes'
import { plannerScreens } from './routes/plannerRoutes'
import { reminderScreens } from './routes/reminderRoutes'
import { scanScreens } from './routes/scanRoutes'
import { timetableScreens } from './routes/timetableRoutes'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<StackParams>()

const timetableDependentScreens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...attendanceScreens,
  ...holidayScreens,
  ...plannerScreens,
  ...reminderScreens,
  ...scanScreens,
  ...timetableScreens,
}

function renderScreens(screens: Partial<Record<keyof StackParams, unknown>>) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof StackParams} component={component as ComponentType} />
  ))
}

export function SignedInNavigator() {
  const hasTimetable = useStudentData(({ account }) => account.timetableId !== null)

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens(hasTimetable ? timetableDependentScreens : { Onboarding: OnboardingScreen })}
    </Stack.Navigator>
  )
}

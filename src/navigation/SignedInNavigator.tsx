import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ComponentType, useState } from 'react'

import { SetupContext } from '../campus/SetupContext'
import type { PendingSetup } from '../campus/setupSteps'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { useStudentData } from '../sync/UserSessionContext'
import type { StackParams } from './routeParams'
import { accountScreens, campusPickerScreens } from './routes/accountRoutes'
import { attendanceScreens } from './routes/attendanceRoutes'
import { holidayScreens } from './routes/holidayRoutes'
import { plannerScreens } from './routes/plannerRoutes'
import { reminderScreens } from './routes/reminderRoutes'
import { scanScreens } from './routes/scanRoutes'
import { timetableScreens } from './routes/timetableRoutes'
import { TabsScreen } from './TabsScreen'

const Stack = createNativeStackNavigator<StackParams>()

const onboardingScreens = { Onboarding: OnboardingScreen, ...campusPickerScreens }

const timetableDependentScreens = {
  Tabs: TabsScreen,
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
  const sectionId = useStudentData(({ account }) => account.section?.id)
  const setupState = useState<PendingSetup | null>(null)

  // A new navigationKey closes every screen, so a move to another timetable restarts on Today.
  return (
    <SetupContext value={setupState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={hasTimetable ? (sectionId ?? 'personal') : 'onboarding'}>
          {renderScreens(hasTimetable ? timetableDependentScreens : onboardingScreens)}
        </Stack.Group>
      </Stack.Navigator>
    </SetupContext>
  )
}

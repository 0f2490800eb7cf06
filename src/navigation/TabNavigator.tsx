import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { useInterruptedScanRouting } from '../scan/useInterruptedScanRouting'
import { AttendanceScreen } from '../screens/AttendanceScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { TimetableScreen } from '../screens/TimetableScreen'
import { TodayScreen } from '../screens/TodayScreen'
import { Icon } from '../ui/Icon'
import { FloatingTabBar } from './FloatingTabBar'
import type { TabParams } from './routeParams'
import { useNotificationRouting } from './useNotificationRouting'

const Tab = createBottomTabNavigator<TabParams>()

function createTabOptions(icon: 'today' | 'calendar' | 'stats-chart' | 'settings'): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size="lg" color={color} />,
  }
}

export function TabNavigator() {
  useNotificationRouting()
  useInterruptedScanRouting()

  return (
    <Tab.Navigator
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={createTabOptions('today')} />
      <Tab.Screen name="Timetable" component={TimetableScreen} options={createTabOptions('calendar')} />
      <Tab.Screen name="Attendance" component={AttendanceScreen} options={createTabOptions('stats-chart')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createTabOptions('settings')} />
    </Tab.Navigator>
  )
}

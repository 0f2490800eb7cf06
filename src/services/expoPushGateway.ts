import { applicationId } from 'expo-application'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { CLASS_END_CATEGORY_ID, startExpoPushEvents } from './expoPushEvents'
import type { NotificationPermission, PushGateway, Reminder } from './pushGateway'

/** Android 12, the first version on which an exact alarm needs a permission. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31

/** Each kind of reminder has an Android channel, whose id is the kind. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, DEFAULT } = Notifications.AndroidImportance
  await Notifications.setNotificationChannelAsync('classStart', { name: 'Class reminders', importance: HIGH })
  await Notifications.setNotificationChannelAsync('classEnd', { name: 'Ask after class', importance: DEFAULT })
}

async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false
  const channel = await Notifications.getNotificationChannelAsync('classStart')
  return channel?.importance === Notifications.AndroidImportance.NONE
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return (await isReminderChannelBlocked()) ? 'blocked' : 'granted'
  // Android 13 reports status=denied before it has asked, and granted=true with notifications switched off.
  return canAskAgain && !granted ? 'requestable' : 'blocked'
}

async function scheduleReminder({ id, kind, fireAt, title, body }: Reminder): Promise<void> {
  // iOS throws for a time that has passed since the plan was made.
  if (fireAt <= Date.now()) return
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, ...(kind === 'classEnd' && { categoryIdentifier: CLASS_END_CATEGORY_ID }) },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: kind },
  })
}

async function awaitAllOperations(operations: Promise<void>[]): Promise<void> {
  const failures = (await Promise.allSettled(operations)).filter((result) => result.status === 'rejected')
  if (failures.length === 0) return
  const message = `${failures.length} of ${operations.length} notification operations failed`
  throw new Error(message, { cause: failures[0]?.reason })
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${applicationId}` })
}

export function createExpoPushGateway(): PushGateway {
  const needsExactAlarmPermission = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_PERMISSION_API_LEVEL

  return {
    async start(handleEvent) {
      await Promise.all([startExpoPushEvents(handleEvent), createChannels()])
    },
    getPermission,
    async requestPermission() {
      // Android 13 and later show the prompt only once a channel exists.
      await createChannels()
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    },
    async register() {
      if ((await getPermission()) !== 'granted') return null
      // Android issues no token without a push configuration. Local reminders work without one.
      return Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      )
    },
    async listPendingIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier)
    },
    schedule: (reminders) => awaitAllOperations(reminders.map(scheduleReminder)),
    cancel: (ids) => awaitAllOperations(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id))),
    async listDeliveredIds() {
      return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier)
    },
    dismiss: (ids) => awaitAllOperations(ids.map((id) => Notifications.dismissNotificationAsync(id))),
    openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
  }
}

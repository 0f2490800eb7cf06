import * as Notifications from 'expo-notifications'

import type { PushGateway, Reminder } from './pushGateway'

const CHANNEL_ID = 'class-reminders'

function scheduleReminder({ id, fireAt, title, body }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  })
}

export const expoPushGateway: PushGateway = {
  async register() {
    // Android 13 and later show the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Class reminders',
      importance: Notifications.AndroidImportance.HIGH,
    })
    const { granted } = await Notifications.requestPermissionsAsync()
    if (!granted) return null
    // Android issues no token without a push configuration. Local reminders work without one.
    return Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    )
  },
  async schedule(reminders) {
    await Promise.all(reminders.map(scheduleReminder))
  },
  async cancel(ids) {
    await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)))
  },
}

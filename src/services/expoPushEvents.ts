import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import type { PushEventHandler, ReminderAction } from './pushGateway'

const TASK_NAME = 'push-event'
const ACTIONS: { action: ReminderAction; buttonTitle: string }[] = [
  { action: 'present', buttonTitle: 'Present' },
  { action: 'absent', buttonTitle: 'Absent' },
]

export const CLASS_END_CATEGORY_ID = 'classEnd'

// Only Android runs a task for a button. iOS hands the press to the app when the button opens it.
const doActionsOpenApp = (): boolean => Platform.OS === 'ios'

async function handleResponse(response: Notifications.NotificationResponse, handleEvent: PushEventHandler) {
  const reminderId = response.notification.request.identifier
  const action = ACTIONS.find((candidate) => candidate.action === response.actionIdentifier)?.action
  if (!action || doActionsOpenApp()) await handleEvent({ kind: 'tap', reminderId })
  if (action) await handleEvent({ kind: 'action', reminderId, action })
}

/** Connects every way in which expo-notifications reports a push, a tap or a button press to `handleEvent`. */
export async function startExpoPushEvents(handleEvent: PushEventHandler): Promise<void> {
  function consumeResponse(response: Notifications.NotificationResponse): Promise<void> {
    Notifications.clearLastNotificationResponse()
    return handleResponse(response, handleEvent)
  }

  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    // The server sends one kind of push, so its content need not be read.
    await ('actionIdentifier' in data ? handleResponse(data, handleEvent) : handleEvent({ kind: 'silentUpdate' }))
    return Notifications.BackgroundNotificationTaskResult.NewData
  })
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // Android also passes the silent update, which has no title, to this handler.
      const isVisible = Boolean(request.content.title)
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      }
    },
  })
  Notifications.addNotificationResponseReceivedListener(consumeResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  const options = { opensAppToForeground: doActionsOpenApp() }

  await Promise.all([
    launchResponse && consumeResponse(launchResponse),
    Notifications.registerTaskAsync(TASK_NAME),
    Notifications.setNotificationCategoryAsync(
      CLASS_END_CATEGORY_ID,
      ACTIONS.map(({ action, buttonTitle }) => ({ identifier: action, buttonTitle, options })),
    ),
  ])
}

import { startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import { createExpoPushGateway } from './expoPushGateway'

jest.mock('expo-application', () => ({ applicationId: 'app.rollbell' }))
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
// The library refuses to load on Android in Expo Go, which is what the preset looks like to it.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
// Its constants are the installed library's, and only functions that it exports can be called.
jest.mock('expo-notifications', () => {
  // The presets lack some of the native modules that the library looks up as it loads.
  const nativeModule = { addListener() {}, removeListeners() {}, getRegistrationInfoAsync: async () => null }
  jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule').mockReturnValue(nativeModule)
  const entries = Object.entries(jest.requireActual('expo-notifications'))
  return Object.fromEntries(entries.map(([name, value]) => [name, typeof value === 'function' ? jest.fn() : value]))
})

const isAndroid = Platform.OS === 'android'
const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const FIRE_AT = Date.parse('2099-01-12T08:50:00Z')

const buildReminder = (fields = {}) => ({
  id: 'first',
  kind: 'classStart',
  fireAt: FIRE_AT,
  title: 'Physics',
  body: 'Starts at 09:00',
  ...fields,
})
const buildResponse = (actionIdentifier) => ({ actionIdentifier, notification: { request: { identifier: 'first' } } })

/** Returns the list that receives the gateway's events. */
async function startGateway() {
  const events = []
  await createExpoPushGateway().start(async (event) => void events.push(event))
  return events
}

const runTask = (data) => defineTask.mock.lastCall[1]({ data, error: null })
const emitResponse = (response) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response)

beforeEach(() => jest.resetAllMocks())

describe('permission', () => {
  test.each([
    ['granted', GRANTED, 'granted'],
    ['never asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    ['never asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    ['denied for good', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
    ['granted but switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ])('%s', async (_state, systemPermission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(systemPermission)

    expect(await createExpoPushGateway().getPermission()).toBe(expected)
  })

  test('a channel that is switched off blocks reminders on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE })

    expect(await createExpoPushGateway().getPermission()).toBe(isAndroid ? 'blocked' : 'granted')
  })

  test('Android creates its channels before it asks', async () => {
    const calls = []
    Notifications.setNotificationChannelAsync.mockImplementation(async (channelId) => calls.push(channelId))
    Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('request'))

    await createExpoPushGateway().requestPermission()

    expect(calls).toEqual(isAndroid ? ['classStart', 'classEnd', 'request'] : ['request'])
  })

  test.each([
    [30, 0],
    [31, isAndroid ? 1 : 0],
  ])('on system version %i the exact alarm settings open %i times', async (version, expectedCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)

    await createExpoPushGateway().openExactAlarmSettings?.()

    const expectedCall = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.rollbell' }]
    expect(startActivityAsync.mock.calls).toEqual(Array(expectedCount).fill(expectedCall))
  })
})

describe('register', () => {
  test('resolves to the native token', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' })

    expect(await createExpoPushGateway().register()).toBe('native-token')
  })

  test('resolves to null when permission is denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false })

    expect(await createExpoPushGateway().register()).toBeNull()
  })

  test('resolves to null when the build has no push configuration', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'))

    expect(await createExpoPushGateway().register()).toBeNull()
  })
})

describe('scheduling', () => {
  test('a reminder becomes a date trigger under its own id', async () => {
    await createExpoPushGateway().schedule([buildReminder()])

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'first',
      content: { title: 'Physics', body: 'Starts at 09:00', sound: true },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'classStart' },
    })
  })

  test('a prompt uses the category that has the Present and Absent buttons', async () => {
    await startGateway()

    await createExpoPushGateway().schedule([buildReminder({ kind: 'classEnd' })])

    const options = { opensAppToForeground: !isAndroid }
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      Notifications.scheduleNotificationAsync.mock.lastCall[0].content.categoryIdentifier,
      [
        { identifier: 'present', buttonTitle: 'Present', options },
        { identifier: 'absent', buttonTitle: 'Absent', options },
      ],
    )
  })

  test('a time that has passed is not scheduled', async () => {
    await createExpoPushGateway().schedule([buildReminder({ fireAt: Date.now() })])

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  test('one failed reminder does not drop the rest', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'))

    const scheduling = createExpoPushGateway().schedule([buildReminder(), buildReminder({ id: 'second' })])

    await expect(scheduling).rejects.toThrow('1 of 2 notification operations failed')
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].identifier).toBe('second')
  })

  test('cancel cancels each id', async () => {
    await createExpoPushGateway().cancel(['first', 'second'])

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['first'], ['second']])
  })

  test('the pending ids are the system’s', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }])

    expect(await createExpoPushGateway().listPendingIds()).toEqual(['first'])
  })
})

describe('delivered notifications', () => {
  test('are listed by the id under which they were scheduled', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'first' } }])

    expect(await createExpoPushGateway().listDeliveredIds()).toEqual(['first'])
  })

  test('are dismissed by id', async () => {
    await createExpoPushGateway().dismiss(['first', 'second'])

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['first'], ['second']])
  })
})

describe('events', () => {
  test('the task is defined before start yields, and is the one that is registered', async () => {
    const starting = startGateway()
    const definedNames = defineTask.mock.calls.map(([name]) => name)
    await starting

    expect([definedNames, Notifications.registerTaskAsync.mock.lastCall]).toEqual([['push-event'], ['push-event']])
  })

  test('a data-only push is a silent update', async () => {
    const events = await startGateway()

    await runTask({ notification: null, data: { type: 'sync' } })

    expect(events).toEqual([{ kind: 'silentUpdate' }])
  })

  test('a tap that launched the app is delivered and then cleared', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER))

    const events = await startGateway()

    expect(events).toEqual([{ kind: 'tap', reminderId: 'first' }])
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
  })

  test('a button is an action, and also a tap on iOS, where it opens the app', async () => {
    const events = await startGateway()

    await (isAndroid ? runTask(buildResponse('absent')) : emitResponse(buildResponse('absent')))

    const actionEvent = { kind: 'action', reminderId: 'first', action: 'absent' }
    expect(events).toEqual(isAndroid ? [actionEvent] : [{ kind: 'tap', reminderId: 'first' }, actionEvent])
  })

  test('a button that launched the app is delivered', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('present'))

    const events = await startGateway()

    expect(events.at(-1)).toEqual({ kind: 'action', reminderId: 'first', action: 'present' })
  })

  test.each([
    ['a reminder shows', 'Physics', true],
    ['a silent update does not show', null, false],
  ])('in the foreground %s', async (_description, title, expected) => {
    await startGateway()
    const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0]

    const behaviour = await handleNotification({ request: { content: { title } } })

    expect(behaviour).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected })
  })
})

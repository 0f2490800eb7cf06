import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler, Keyboard, Platform } from 'react-native'

import { mockApi, replyWithError } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

const EMAIL = 'student@example.com'
const acceptCodeRequest = { 'POST /auth/code/request': () => new Response(null, { status: 204 }) }
const testOnAndroid = Platform.OS === 'android' ? test : test.skip

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

async function openCodeStep(handlers = {}) {
  const requests = mockApi({ ...acceptCodeRequest, ...handlers })
  await renderApp()
  await typeText('Email', EMAIL)
  await pressByRole('button', 'Email me a code')
  await advanceTime(1)
  return requests
}

test('an incomplete address is explained and not sent', async () => {
  const requests = mockApi()
  await renderApp()
  await typeText('Email', 'student@')

  await pressByRole('button', 'Email me a code')

  expect(screen.getByText('Enter an address like name@college.edu.')).toBeOnTheScreen()
  expect(requests).toEqual([])
})

test('a pasted code is sent without a tap', async () => {
  const requests = await openCodeStep()

  await typeText('Code', '481 027')

  expect(requests.at(-1).body).toEqual({ email: EMAIL, code: '481027' })
})

test('a wrong code empties the cells and shows the tries left', async () => {
  await openCodeStep({ 'POST /auth/code/verify': () => replyWithError(400, 'invalid_code', { attemptsLeft: 4 }) })

  await typeText('Code', '481027')

  expect(screen.getByText("That code isn't right. 4 tries left.")).toBeOnTheScreen()
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('')
})

test('a code that never reached the server is kept for a retry', async () => {
  const requests = await openCodeStep()
  await typeText('Code', '481027')

  await pressByRole('button', 'Try again')

  expect(requests.slice(1).map(({ body }) => body.code)).toEqual(['481027', '481027'])
})

test('the resend timer counts down', async () => {
  await openCodeStep()

  await advanceTime(6000)

  expect(screen.getByText('Send again in 0:24')).toBeOnTheScreen()
})

test('sending again restarts the timer', async () => {
  await openCodeStep()
  await advanceTime(45_000)

  await pressByRole('button', 'Send again')

  expect(screen.getByText('Send again in 0:30')).toBeOnTheScreen()
})

test('the address is kept when going back to change it', async () => {
  await openCodeStep()

  await pressByRole('button', 'Change email address')

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL)
})

test('a wrong password is explained', async () => {
  await openCodeStep({ 'POST /auth/password': () => replyWithError(400, 'invalid_credentials') })
  await pressByRole('button', 'Use password instead')
  await typeText('Password', 'wrong-password')

  await pressByRole('button', 'Sign in')
  await advanceTime(1)

  expect(screen.getByText(/That email and password don't match/)).toBeOnTheScreen()
})

test("the keyboard's key sends no second password while the first is pending", async () => {
  const requests = mockApi({ 'POST /auth/password': () => new Promise(() => {}) })
  await renderApp()
  await typeText('Email', EMAIL)
  await pressByRole('button', 'Use password instead')
  await typeText('Password', 'correct horse')
  await pressByRole('button', 'Sign in')
  await advanceTime(1)

  fireEvent(screen.getByLabelText('Password'), 'submitEditing')
  await advanceTime(1)

  expect(requests).toHaveLength(1)
})

test('the introduction makes room for the keyboard', async () => {
  const addListener = jest.spyOn(Keyboard, 'addListener')
  await renderApp()

  act(() => addListener.mock.calls.findLast(([event]) => event.endsWith('Show'))[1]({ endCoordinates: {} }))

  expect(screen.queryByText(/Scan your timetable once/)).toBeNull()
})

testOnAndroid('Android Back returns from the code to the address', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  await openCodeStep()

  act(() => void addListener.mock.lastCall[1]())

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL)
})

import * as Sentry from '@sentry/react-native'

import { createSentryErrorReporter } from './sentryErrorReporter'

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }))

const DSN = 'http://key@127.0.0.1/1'

function getSentryOptions() {
  createSentryErrorReporter(DSN)
  return jest.mocked(Sentry.init).mock.lastCall[0]
}

beforeEach(() => jest.clearAllMocks())

test.each([undefined, ''])('Sentry does not start when the DSN is %p', (dsn) => {
  createSentryErrorReporter(dsn)

  expect(Sentry.init).not.toHaveBeenCalled()
})

test('an error is sent to Sentry when there is a DSN', () => {
  createSentryErrorReporter(DSN)(new Error('Sync failed'))

  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('Sync failed'))
})

test('reports carry no screenshot, view hierarchy, breadcrumb or IP address', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  })
})

test.each([
  ['an email address', 'Refused first.last+cs@college.ac.in twice'],
  ['a token', 'Refused eyJhbGciOiJIUzI1NiJ9.eyJpZCI6MX0.c2ln-bmF_0 twice'],
  ['image data', 'Refused data:image/jpeg;base64,/9j/4AAQ twice'],
  ['an image location', 'Refused file:///cache/timetable.jpg twice'],
])('%s is removed from an error message', (_, value) => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ type: 'Error', value }] } })

  expect(event.exception.values).toEqual([{ type: 'Error', value: 'Refused [redacted] twice' }])
})

test('the user, the request and a thrown object are removed from a report', () => {
  const event = getSentryOptions().beforeSend({
    release: '1.0.0',
    user: { email: 'student@example.org' },
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { __serialized__: { refreshToken: 'token' } },
  })

  expect(event).toEqual({ release: '1.0.0' })
})

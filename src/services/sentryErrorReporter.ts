import * as Sentry from '@sentry/react-native'

import type { Services } from './services'

const SENSITIVE_TEXT_PATTERN = new RegExp(
  [
    /[^\s"'<>@]+@[^\s"'<>@]+\.[a-z]{2,}/, // email address
    /eyJ[\w-]+\.[\w-]+\.[\w-]+/, // JSON Web Token
    /\b(?:data:image|file:|content:)\/\S+/, // image data or its location
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
)

function redactText(text: string | undefined): string | undefined {
  return text?.replace(SENSITIVE_TEXT_PATTERN, '[redacted]')
}

/** `extra` holds a copy of any thrown value that is not an Error, such as a response body. */
function redactEvent({ user, request, extra, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: redactText(exception.value) }))
  return { ...event, message: redactText(event.message), exception: values && { values } }
}

/** Without a `dsn`, Sentry is never started and errors go to the device log. */
export function createSentryErrorReporter(dsn: string | undefined): Services['reportError'] {
  if (!dsn) return (error) => console.error(error)

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Breadcrumbs hold URLs and log lines, and native crash reports carry them without passing through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  })
  return (error) => void Sentry.captureException(error)
}

import { formatCount } from '../common/text'
import { ApiRequestError, NetworkError } from './errors'
import type { ApiError, ErrorCode } from './generated/types.gen'

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.'

export const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  not_authenticated: 'Please sign in again.',
  invalid_credentials: "That email and password don't match. Try again, or sign in with a code.",
  invalid_code: "That code isn't right.",
  code_expired: 'That code no longer works. Ask for a new one.',
  too_many_attempts: 'Too many wrong tries.',
  rate_limited: 'That was too many tries in a short time.',
  forbidden: "You're not allowed to change this. Ask one of your section's maintainers.",
  not_found: 'That no longer exists.',
  version_conflict: 'Someone else changed the timetable first. Check it and try again.',
  name_exists: 'That name is already in the list.',
  successor_required: 'Choose who will maintain your section before you leave.',
  last_maintainer: 'A section needs at least one maintainer. Add another first.',
  future_date: "That day hasn't come yet. Check the date on your phone.",
  holiday_in_past: "A holiday for the whole batch can't start before today.",
  holiday_too_long: 'A holiday can last at most 120 days.',
  too_many_slots: 'A timetable can hold at most 300 classes.',
  too_many_subjects: 'A timetable can hold at most 100 subjects.',
  daily_limit_reached: "You've added 20 of these today, which is the limit. Try again tomorrow.",
  scan_limit_reached: "You've used today's 20 scans. Try again tomorrow, or enter the classes yourself.",
  invalid_image: "That file isn't a photo we can open. Try another one.",
  image_too_large: 'That photo is too large. The limit is 10 MB and 50 megapixels.',
  body_too_large: "That's too much to save at once. Try fewer changes.",
  weak_password: 'Choose a stronger password: at least 8 characters, not only numbers, and not a common one.',
  service_unavailable: 'Rollbell is having trouble right now. Try again in a minute.',
  server_error: 'Something went wrong on our side. Please try again.',
}

function describeNextStep({ code, attemptsLeft, retryAfterSeconds }: ApiError): string | null {
  if (code === 'invalid_code' && attemptsLeft !== undefined) return `${formatCount(attemptsLeft, 'try', 'tries')} left.`
  if (code !== 'too_many_attempts' && code !== 'rate_limited') return null
  if (retryAfterSeconds === undefined) return 'Try again later.'
  const minuteCount = Math.max(1, Math.ceil(retryAfterSeconds / 60))
  const delay = minuteCount > 90 ? formatCount(Math.ceil(minuteCount / 60), 'hour') : formatCount(minuteCount, 'minute')
  return `Try again in ${delay}.`
}

/** Says in the student's words why a request failed. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return "Can't reach Rollbell. Check your internet and try again."
  if (!(error instanceof ApiRequestError)) return UNEXPECTED_ERROR_MESSAGE
  return [MESSAGE_BY_CODE[error.body.code], describeNextStep(error.body)].filter(Boolean).join(' ')
}

import type { ApiError, ErrorCode } from './generated/types.gen'

/** The server answered with its own error shape. */
export class ApiRequestError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiError,
  ) {
    super(`Request failed with status=${status} code=${body.code}: ${body.message}`)
  }
}

/** No answer came from the server: no connection, a timeout, or a reply from a proxy or captive portal. */
export class NetworkError extends Error {}

/** A request was made for a user who has since signed out. */
export class SessionEndedError extends Error {}

const REFUSAL_STATUSES = [400, 403, 404, 409, 413]

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiRequestError {
  return error instanceof ApiRequestError && error.body.code === code
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiRequestError && error.status === 401
}

/** Whether the server would refuse the same request again, so that a retry is pointless. */
export function isRefusal(error: unknown): error is ApiRequestError {
  return error instanceof ApiRequestError && REFUSAL_STATUSES.includes(error.status)
}

/** Whether `error` is a normal outcome of a request, and not a defect worth a crash report. */
export function isRequestFailure(error: unknown): boolean {
  return error instanceof ApiRequestError || error instanceof NetworkError || error instanceof SessionEndedError
}

export function createResponseError(status: number, body: ApiError | undefined): Error {
  return body ? new ApiRequestError(status, body) : new NetworkError(`Reply with status=${status} is not from the API`)
}

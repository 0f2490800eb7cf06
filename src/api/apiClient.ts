import { createResponseError, NetworkError } from './errors'
import { type Client, createClient } from './generated/client'
import { zApiError } from './generated/zod.gen'

const REQUEST_TIMEOUT_MS = 30_000

export type ApiClient = Client

/** Runs `send` with a valid access token. */
export type Authorizer = <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>

async function sendRequest(request: Request): Promise<Response> {
  const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch((cause: unknown) => {
    throw new NetworkError(`Request with method=${request.method} got no reply`, { cause })
  })
  if (response.ok) return response
  const body: unknown = await response.json().catch(() => null)
  throw createResponseError(response.status, zApiError.safeParse(body).data)
}

/** Returns the client for the generated functions. They reject with `ApiRequestError` or `NetworkError`. */
export function createApiClient(baseUrl: string, authorize?: Authorizer): ApiClient {
  function sendGeneratedRequest(input: RequestInfo | URL): Promise<Response> {
    // The generated client always passes a Request.
    const request = input as Request
    if (!authorize) return sendRequest(request)
    return authorize((accessToken) => {
      const attempt = request.clone()
      attempt.headers.set('Authorization', `Bearer ${accessToken}`)
      return sendRequest(attempt)
    })
  }

  return createClient({ baseUrl, throwOnError: true, responseStyle: 'data', fetch: sendGeneratedRequest })
}

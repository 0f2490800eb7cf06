import { createResponseError, NetworkError } from './errors'
import { type Client, createClient } from './generated/client'
import { zApiError } from './generated/zod.gen'

const REQUEST_TIMEOUT_MS = 30_000
const NO_CONTENT_STATUS = 204

export type ApiClient = Client

/** Runs `send` with a valid access token. */
export type Authorizer = <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>

/** A body that is cut short or is not JSON, such as a proxy's page, counts as no reply, whatever its status. */
async function fetchJson(request: Request): Promise<{ response: Response; body: unknown }> {
  try {
    const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    return { response, body: response.status === NO_CONTENT_STATUS ? undefined : await response.json() }
  } catch (cause) {
    throw new NetworkError(`Request with method=${request.method} got no JSON reply`, { cause })
  }
}

async function sendRequest(request: Request): Promise<Response> {
  const { response, body } = await fetchJson(request)
  const { ok, status } = response
  if (!ok) throw createResponseError(status, zApiError.safeParse(body).data)
  // The generated client reads the body itself, and that of `response` is consumed.
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } })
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

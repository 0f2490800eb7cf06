import type { ErrorCode } from '../api/generated/types.gen'

export type RecordedRequest = { route: string; url: URL; authorization: string | null; body: unknown }

type Handler = (request: RecordedRequest) => Response | Promise<Response>

export function replyWithJson(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } })
}

export function replyWithError(status: number, code: ErrorCode, details: object = {}): Response {
  return replyWithJson({ code, message: code, ...details }, status)
}

/**
 * Replaces `fetch` and returns the requests that it receives. Keys are route prefixes such as "PUT /attendance".
 * A request with no handler fails like a lost connection.
 */
export function mockApi(handlers: Record<string, Handler> = {}): RecordedRequest[] {
  const requests: RecordedRequest[] = []
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const sent = input as Request
    const url = new URL(sent.url)
    const text = await sent.text()
    const request = {
      route: `${sent.method} ${url.pathname}`,
      url,
      authorization: sent.headers.get('Authorization'),
      body: text ? JSON.parse(text) : undefined,
    }
    requests.push(request)
    const handler = Object.entries(handlers).find(([prefix]) => request.route.startsWith(prefix))?.[1]
    if (!handler) throw new TypeError('Network request failed')
    return handler(request)
  })
  return requests
}

import { mockApi, replyWithError } from '../testing/mockApi'
import { createApiClient } from './apiClient'
import { NetworkError } from './errors'
import { deleteHoliday, getSync } from './generated/sdk.gen'

const client = createApiClient('http://localhost')
const replyWith = (body, contentType) => new Response(body, { headers: { 'Content-Type': contentType } })

test.each([
  ["a proxy's page with status 200", () => replyWith('<html>Back soon</html>', 'text/html')],
  ['a body that is cut short', () => replyWith('{"cursor":"1","isSna', 'application/json')],
  ['a body that never arrived', () => replyWith('', 'application/json')],
])('%s is a network error', async (_title, reply) => {
  mockApi({ 'GET /sync': reply })

  await expect(getSync({ client })).rejects.toThrow(NetworkError)
})

test("an error in the API's shape keeps its status and code", async () => {
  mockApi({ 'GET /sync': () => replyWithError(403, 'forbidden') })

  await expect(getSync({ client })).rejects.toMatchObject({ status: 403, body: { code: 'forbidden' } })
})

test('a reply with no content succeeds', async () => {
  mockApi({ 'DELETE /holidays': () => new Response(null, { status: 204 }) })

  await expect(deleteHoliday({ client, path: { holidayId: 'id' } })).resolves.toEqual({})
})

import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: './server/openapi.yaml',
  output: { path: 'src/api/generated' },
  plugins: [
    { name: '@hey-api/client-fetch', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false },
    { name: '@hey-api/sdk', auth: false, client: false, responseStyle: 'data', validator: { response: 'zod' } },
  ],
})

import path from 'node:path'

export const API_PORT = Number(process.env.E2E_PORT ?? 8100)
export const WEB_PORT = API_PORT + 1
/** Names the database and the Redis keys, so runs on different ports share nothing. */
export const INSTANCE_NAME = `e2e_${API_PORT}`

export const API_URL = `http://127.0.0.1:${API_PORT}`
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..')
export const DATA_DIRECTORY = path.join(REPOSITORY_ROOT, '.data', INSTANCE_NAME)
export const SAMPLE_TIMETABLE_PATH = path.join(REPOSITORY_ROOT, 'dev', 'sample-timetable.png')

import { startApp } from './src/app/startApp'
import { createExpoServices } from './src/services/createExpoServices'

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built')

startApp(createExpoServices({ apiBaseUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }))

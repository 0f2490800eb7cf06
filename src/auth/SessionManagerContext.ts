import { createRequiredContext } from '../common/createRequiredContext'
import type { SessionManager } from './sessionManager'

export const [SessionManagerContext, useSessionManager] = createRequiredContext<SessionManager>('SessionManagerContext')

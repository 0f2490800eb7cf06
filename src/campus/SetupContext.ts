import { createRequiredContext } from '../common/createRequiredContext'
import type { PendingSetup } from './setupSteps'

type SetupState = [pendingSetup: PendingSetup | null, setPendingSetup: (setup: PendingSetup | null) => void]

export const [SetupContext, usePendingSetup] = createRequiredContext<SetupState>('SetupContext')

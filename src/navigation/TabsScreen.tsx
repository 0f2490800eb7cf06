import { usePendingSetup } from '../campus/SetupContext'
import type { PendingSetup } from '../campus/setupSteps'
import { useSetupSteps } from '../campus/useSetupSteps'
import { TabNavigator } from './TabNavigator'

function SetupStepOpener({ setup }: { setup: PendingSetup }) {
  useSetupSteps(setup)
  return null
}

export function TabsScreen() {
  const [pendingSetup] = usePendingSetup()

  return (
    <>
      <TabNavigator />
      {pendingSetup && <SetupStepOpener setup={pendingSetup} />}
    </>
  )
}

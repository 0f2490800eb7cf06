import { registerRootComponent } from 'expo'

import { App } from '../../App'
import type { Services } from '../services/services'
import { createRuntime } from './createRuntime'

export function startApp(services: Services): void {
  const runtime = createRuntime(services)
  registerRootComponent(function Root() {
    return <App runtime={runtime} />
  })
}

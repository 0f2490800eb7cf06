import { ExportScreen } from '../../screens/ExportScreen'
import { PlanAheadScreen } from '../../screens/PlanAheadScreen'

export type PlannerParams = {
  Export: undefined
  PlanAhead: { subjectId?: string } | undefined
}

export const plannerScreens = {
  Export: ExportScreen,
  PlanAhead: PlanAheadScreen,
}

/** The screens that may follow a change of timetable, in order. */
const SETUP_STEPS = ['Scan', 'GroupsAndElectives', 'CarryOver', 'ReminderIntro'] as const

export type SetupStep = (typeof SETUP_STEPS)[number]

/** The steps left after a move to `sectionId`, which is null for the personal timetable. */
export type PendingSetup = { sectionId: string | null; steps: readonly SetupStep[] }

export function createPendingSetup(sectionId: string | null): PendingSetup {
  return { sectionId, steps: SETUP_STEPS.filter((step) => step !== 'Scan' || sectionId === null) }
}

/** Splits `steps` into those to open now and those to consider when the student is back on the tabs. */
export function planSetupSteps(
  steps: readonly SetupStep[],
  isNeeded: Record<SetupStep, boolean>,
): { dueSteps: SetupStep[]; laterSteps: SetupStep[] } {
  // The other steps depend on what the scan finds.
  if (steps.includes('Scan') && isNeeded.Scan) {
    return { dueSteps: ['Scan'], laterSteps: steps.filter((step) => step !== 'Scan') }
  }
  return {
    dueSteps: steps.filter((step) => isNeeded[step]),
    // The notification permission is read asynchronously, so the need for this step can show later.
    laterSteps: steps.filter((step) => step === 'ReminderIntro' && !isNeeded[step]),
  }
}

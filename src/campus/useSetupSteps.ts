import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useNeedsReminderIntro } from '../reminders/useNeedsReminderIntro'
import { useStudentData } from '../sync/UserSessionContext'
import { selectTimetable } from '../timetable/schedule'
import { listWeeklySlots } from '../timetable/slots'
import { hasOpenChoices, selectClassChoices } from './classChoices'
import { usePendingSetup } from './SetupContext'
import { type PendingSetup, planSetupSteps } from './setupSteps'
import { useCarryOverOffers } from './useCarryOverOffers'

/** Opens the screens that a move to another timetable calls for, whenever the tabs are in front. */
export function useSetupSteps({ sectionId, steps }: PendingSetup): void {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const [, setPendingSetup] = usePendingSetup()
  const hasArrived = useStudentData(({ account }) => (account.section?.id ?? null) === sectionId)
  const needsScan = useStudentData((data) => listWeeklySlots(selectTimetable(data)).length === 0)
  const needsChoices = useStudentData((data) => hasOpenChoices(selectClassChoices(data)))
  const { offers, isLoaded } = useCarryOverOffers()
  const needsCarryOver = offers.length > 0
  const needsReminderIntro = useNeedsReminderIntro()
  const isReady = isFocused && hasArrived && isLoaded

  useEffect(() => {
    if (!isReady) return
    const { dueSteps, laterSteps } = planSetupSteps(steps, {
      Scan: needsScan,
      GroupsAndElectives: needsChoices,
      CarryOver: needsCarryOver,
      ReminderIntro: needsReminderIntro,
    })
    if (laterSteps.length === steps.length) return
    setPendingSetup(laterSteps.length > 0 ? { sectionId, steps: laterSteps } : null)
    // The last step is pushed first, so that each step goes back to the next one.
    for (const step of dueSteps.reverse()) navigation.navigate(step)
  }, [
    isReady,
    sectionId,
    steps,
    needsScan,
    needsChoices,
    needsCarryOver,
    needsReminderIntro,
    navigation,
    setPendingSetup,
  ])
}

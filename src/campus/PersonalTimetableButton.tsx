import { useState } from 'react'

import { describeError } from '../api/describeError'
import { useStudentData } from '../sync/UserSessionContext'
import { listWeeklySlots } from '../timetable/slots'
import { Button } from '../ui/Button'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { ErrorMessage } from '../ui/ErrorMessage'
import { describeDeparture } from './campusLevels'
import { SuccessorSheet } from './SuccessorSheet'
import { useChangeTimetable } from './useChangeTimetable'

/** Follows the personal timetable. A member of a section confirms first. */
export function PersonalTimetableButton() {
  const departure = useStudentData(({ account }) => describeDeparture(account))
  const hasPersonalClasses = useStudentData(({ timetables }) =>
    timetables.some(
      (timetable) => timetable.ownerType === 'user' && !timetable.archivedOn && listWeeklySlots(timetable).length > 0,
    ),
  )
  const change = useChangeTimetable()
  const [isConfirming, setIsConfirming] = useState(false)
  const errorMessage = change.error && describeError(change.error)
  const followPersonalTimetable = (): void => change.moveTo({ sectionId: null })

  function closeSheet(): void {
    setIsConfirming(false)
    change.reset()
  }

  return (
    <>
      {errorMessage && !isConfirming && <ErrorMessage message={errorMessage} />}
      <Button
        variant="secondary"
        icon={hasPersonalClasses ? 'person-outline' : 'scan-outline'}
        label={hasPersonalClasses ? 'Use my own timetable' : 'Scan my own instead'}
        loading={change.isPending}
        onPress={departure ? () => setIsConfirming(true) : followPersonalTimetable}
      />
      <ConfirmSheet
        visible={isConfirming && !change.isChoosingSuccessor}
        title="Use your own timetable?"
        message={departure ?? undefined}
        confirmLabel="Leave section"
        loading={change.isPending}
        error={errorMessage}
        onConfirm={followPersonalTimetable}
        onClose={closeSheet}
      />
      <SuccessorSheet change={change} />
    </>
  )
}

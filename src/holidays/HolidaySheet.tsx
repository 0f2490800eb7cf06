import { useState } from 'react'

import { describeError } from '../api/describeError'
import type { Holiday } from '../api/generated/types.gen'
import { useStudentData } from '../sync/UserSessionContext'
import { useServerMutation } from '../sync/useServerMutation'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { useToast } from '../ui/ToastProvider'
import { HOLIDAY_ACTIONS } from './holidayActions'
import { getHolidayAction, type HolidayAction } from './holidayList'
import { describeAnnouncer, formatHolidayDates, SCOPE_LABELS } from './holidayText'

type HolidaySheetProps = { holiday: Holiday; onOpenDay(): void; onClose(): void }

function ActionConfirmation({
  holiday,
  action,
  onClose,
}: Omit<HolidaySheetProps, 'onOpenDay'> & { action: HolidayAction }) {
  const { showToast } = useToast()
  const { send, confirmLabel, getQuestion, getConsequence, getOutcome } = HOLIDAY_ACTIONS[action]
  const mutation = useServerMutation((client) => send({ client, path: { holidayId: holiday.id } }))

  function handleSuccess(): void {
    onClose()
    showToast({ message: getOutcome(holiday) })
  }

  return (
    <ConfirmSheet
      visible
      title={getQuestion(holiday)}
      message={getConsequence(holiday)}
      confirmLabel={confirmLabel}
      destructive={action === 'delete'}
      loading={mutation.isPending}
      error={mutation.error && describeError(mutation.error)}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  )
}

/** Shows one holiday, with the change that this student may make to it. Mount it only while it is open. */
export function HolidaySheet({ holiday, onOpenDay, onClose }: HolidaySheetProps) {
  const action = useStudentData(({ account }) => getHolidayAction(holiday, account))
  const [requestedAction, setRequestedAction] = useState<HolidayAction | null>(null)
  if (requestedAction) return <ActionConfirmation holiday={holiday} action={requestedAction} onClose={onClose} />

  const actionButton = action && (
    <Button
      variant="secondary"
      tone={action === 'delete' ? 'danger' : 'accent'}
      icon={action === 'delete' ? 'trash-outline' : undefined}
      label={HOLIDAY_ACTIONS[action].buttonLabel}
      onPress={() => setRequestedAction(action)}
    />
  )

  return (
    <Sheet visible title={holiday.name} onClose={onClose} footer={actionButton}>
      {holiday.isExempt && (
        <Banner tone="warning" icon="school-outline" message="Your section opted out, so its classes run as usual." />
      )}
      <RowGroup>
        <ListRow
          icon="calendar-clear-outline"
          iconTone="info"
          title={formatHolidayDates(holiday)}
          subtitle="Open this day"
          onPress={onOpenDay}
        />
        <ListRow
          icon="people-outline"
          iconTone="info"
          title={SCOPE_LABELS[holiday.scope]}
          subtitle={describeAnnouncer(holiday) ?? undefined}
        />
        {holiday.scope === 'batch' && holiday.announcingSectionName && (
          <ListRow
            icon="school-outline"
            iconTone="info"
            title={holiday.announcingSectionName}
            subtitle="The section that announced it"
          />
        )}
      </RowGroup>
    </Sheet>
  )
}

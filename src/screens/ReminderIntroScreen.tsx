import { useMutation } from '@tanstack/react-query'

import type { StackScreenProps } from '../navigation/routeParams'
import { ExactAlarmRow } from '../reminders/ExactAlarmRow'
import { useReminderManager } from '../reminders/ReminderManagerContext'
import { ReminderSample } from '../reminders/ReminderSample'
import { formatLeadTime } from '../reminders/reminderText'
import { useServices } from '../services/ServicesContext'
import { useStudentData } from '../sync/UserSessionContext'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'

/** Explains reminders before the system prompt, which iOS shows only once. */
export function ReminderIntroScreen({ navigation }: StackScreenProps<'ReminderIntro'>) {
  const { requestPermission } = useReminderManager()
  const { openExactAlarmSettings } = useServices().pushGateway
  const leadMinutes = useStudentData(({ account }) => account.settings.defaultLeadMin)
  const request = useMutation({ mutationFn: requestPermission })

  const footer = (
    <>
      <Button
        label="Turn on reminders"
        loading={request.isPending}
        onPress={() => request.mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
      <Button variant="text" label="Not now" disabled={request.isPending} onPress={() => navigation.goBack()} />
    </>
  )

  return (
    <Screen title="Class reminders" subtitle="Your phone will ask to allow notifications" footer={footer}>
      <ReminderSample />
      <RowGroup>
        <ListRow
          icon="alarm-outline"
          title={formatLeadTime(leadMinutes)}
          subtitle="Change it for all subjects, or for one"
        />
        <ListRow icon="sunny-outline" title="Silent on holidays" subtitle="And for classes that are cancelled" />
        <ListRow icon="cloud-offline-outline" title="Works without internet" subtitle="They are set a week ahead" />
        {openExactAlarmSettings && <ExactAlarmRow openSettings={openExactAlarmSettings} />}
      </RowGroup>
    </Screen>
  )
}

import { useStore } from '@tanstack/react-form'
import { useEffect } from 'react'

import { describeError } from '../api/describeError'
import { getDateRange } from '../holidays/holidayForm'
import { HolidayFormFields } from '../holidays/HolidayFormFields'
import { HolidayPreview } from '../holidays/HolidayPreview'
import { getHolidayWording } from '../holidays/holidayText'
import { useHolidayForm } from '../holidays/useHolidayForm'
import { DiscardChangesGuard } from '../navigation/DiscardChangesGuard'
import type { StackScreenProps } from '../navigation/routeParams'
import { useIsOnline } from '../sync/useIsOnline'
import { useStudentData } from '../sync/UserSessionContext'
import { addDays } from '../time/calendar'
import { useToday } from '../time/useClock'
import { selectEnrollment, selectTimetable } from '../timetable/schedule'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'
import { Screen } from '../ui/Screen'
import { useToast } from '../ui/ToastProvider'

export function AnnounceHolidayScreen({ navigation, route }: StackScreenProps<'AnnounceHoliday'>) {
  const { ownerType } = useStudentData(selectTimetable)
  const { label } = useStudentData(selectEnrollment)
  const today = useToday()
  const isOnline = useIsOnline()
  const { showToast } = useToast()
  const { form, announcement, previewTimetable } = useHolidayForm({
    startDate: route.params?.date ?? addDays(today, 1),
    scope: ownerType,
  })
  const values = useStore(form.store, (state) => state.values)
  const isDefaultValue = useStore(form.store, (state) => state.isDefaultValue)
  const { addAction, addedVerb } = getHolidayWording(ownerType)
  const announcedName = announcement.data?.name

  useEffect(() => {
    if (announcedName === undefined) return
    navigation.goBack()
    showToast({ message: `${announcedName} ${addedVerb}` })
  }, [addedVerb, announcedName, navigation, showToast])

  const footer = (
    <>
      {announcement.error && isOnline ? <ErrorMessage message={describeError(announcement.error)} /> : null}
      <Button
        label={addAction}
        loading={announcement.isPending}
        disabled={!isOnline}
        onPress={() => void form.handleSubmit()}
      />
    </>
  )

  return (
    <Screen title={addAction} subtitle={label ?? 'Your own timetable'} onBack={navigation.goBack} footer={footer}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="This needs internet. What you enter stays here until you're back online."
        />
      )}
      <HolidayFormFields form={form} />
      <HolidayPreview timetable={previewTimetable} range={getDateRange(values)} />
      <DiscardChangesGuard isActive={!isDefaultValue && !announcement.isSuccess} />
    </Screen>
  )
}
